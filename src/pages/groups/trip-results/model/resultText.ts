import type { Competition, RiderResult, Trip, TripResults } from '@/shared/api';
import { formatDate, formatDuration, i18n, type UnitFormatter } from '@/shared/i18n';

export function formatTripFacts({ date, routeName, participants }: Trip): string {
  const riderCount = i18n.t('groups.riderCount', { count: participants.length });
  return [formatDate(date), routeName, riderCount].join(' · ');
}

/** Returns the figures that decide the score and rank, such as "3/4 · 410 m off track · 1:04". */
export function formatRideFacts(
  { ride, isScoring }: RiderResult,
  { scoreWaypoints, scoreTime }: Competition,
  { formatShortDistance }: UnitFormatter
): string {
  if (!ride) return i18n.t(isScoring ? 'groups.results.scoring' : 'groups.results.noRide');
  return [
    scoreWaypoints
      ? `${ride.waypointsHit}/${ride.waypointsTotal}`
      : i18n.t('groups.results.ridden', { percent: Math.round(100 * ride.riddenFraction) }),
    i18n.t('groups.results.offTrack', { distance: formatShortDistance(ride.offTrackM).text }),
    formatDuration(ride.durationS, scoreTime ? 'seconds' : 'minutes'),
  ].join(' · ');
}

export function formatResultsText({ trip, riders }: TripResults, formatter: UnitFormatter): string {
  const riderLines = riders.map((rider) => {
    const facts = formatRideFacts(rider, trip.competition, formatter);
    if (rider.score === null) return `${rider.displayName}: ${facts}`;
    const rankPrefix = rider.rank === null ? '' : `${rider.rank}. `;
    const points = i18n.t('groups.points', { count: rider.score });
    return `${rankPrefix}${rider.displayName}: ${points} (${facts})`;
  });
  return [trip.name, formatTripFacts(trip), '', ...riderLines].join('\n');
}
