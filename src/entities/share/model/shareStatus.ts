import type { ExploreItem } from '@/shared/api';

/** The fields that every representation of a share has. */
export type Share = Omit<ExploreItem, 'distanceAwayM'>;

export type ShareStatus = 'own' | 'joined' | 'full' | 'open';

/** Returns the status for one viewer. A full share stays usable for its owner and its riders. */
export function getShareStatus(share: Share, viewerId: string): ShareStatus {
  if (share.ownerId === viewerId) return 'own';
  if (share.hasJoined) return 'joined';
  return isShareFull(share) ? 'full' : 'open';
}

export function isShareFull({ ridersCount, capacity }: Share): boolean {
  return ridersCount >= capacity;
}
