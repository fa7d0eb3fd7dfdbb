import { splitTripsByDate } from '@/entities/trip';
import type { ExploreItem, Group, LeaderboardEntry, Rider, Trip } from '@/shared/api';

export const GROUP_SECTIONS = ['trips', 'leaderboard', 'members', 'shares'] as const;
export type GroupSection = (typeof GROUP_SECTIONS)[number];

type TripHeading = 'upcomingTrips' | 'pastTrips';

export type SectionItem =
  | { type: 'heading'; id: TripHeading }
  | { type: 'trip'; id: string; trip: Trip }
  | { type: 'score'; id: string; entry: LeaderboardEntry }
  | { type: 'member'; id: string; member: Rider }
  | { type: 'share'; id: string; share: ExploreItem };

function listTripItems(heading: TripHeading, trips: Trip[]): SectionItem[] {
  if (trips.length === 0) return [];
  const tripItems = trips.map((trip): SectionItem => ({ type: 'trip', id: trip.id, trip }));
  return [{ type: 'heading', id: heading }, ...tripItems];
}

export function listSectionItems(
  section: GroupSection,
  group: Group,
  shares: ExploreItem[]
): SectionItem[] {
  switch (section) {
    case 'trips': {
      const { upcomingTrips, pastTrips } = splitTripsByDate(group.trips);
      return [
        ...listTripItems('upcomingTrips', upcomingTrips),
        ...listTripItems('pastTrips', pastTrips),
      ];
    }
    case 'leaderboard':
      return group.leaderboard.map((entry) => ({ type: 'score', id: entry.userId, entry }));
    case 'members':
      return group.members.map((member) => ({ type: 'member', id: member.userId, member }));
    case 'shares':
      return shares.map((share) => ({ type: 'share', id: share.id, share }));
  }
}
