import { computeScoreParts } from '@dustbook/core/scoring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ride } from '@/shared/api';
import type { ColorName } from '@/shared/config';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, ListRow, ListSection } from '@/shared/ui';

const COLLAPSED_WAYPOINT_COUNT = 3;

interface BreakdownRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

function BreakdownRow({ label, value, color }: BreakdownRowProps): ReactElement {
  return (
    <View
      accessible
      className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-md px-lg py-md"
    >
      <AppText className="shrink">{label}</AppText>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

/** Shows where the score comes from. */
export function ScoreBreakdown({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortDistance, formatSpeed } = useUnitFormatter();
  const [maxWaypointCount, setMaxWaypointCount] = useState(COLLAPSED_WAYPOINT_COUNT);
  const { completionPoints, offTrackPenalty } = computeScoreParts(ride);
  const roundedPoints = Math.round(completionPoints);
  // Rounding both terms could give rows that do not add up to the score.
  const roundedPenalty = roundedPoints - Math.round(completionPoints - offTrackPenalty);
  const missedWaypoints = ride.waypoints.filter(
    ({ mandatory, hitT }) => mandatory && hitT === null
  );
  return (
    <ListSection>
      <BreakdownRow
        label={
          ride.waypointsTotal === 0
            ? t('riding.summary.noWaypoints')
            : t('riding.summary.waypoints', { hit: ride.waypointsHit, total: ride.waypointsTotal })
        }
        value={String(roundedPoints)}
      />
      <BreakdownRow
        label={t('riding.summary.offTrack', { distance: formatShortDistance(ride.offTrackM).text })}
        value={roundedPenalty === 0 ? '0' : `−${roundedPenalty}`}
      />
      {missedWaypoints.slice(0, maxWaypointCount).map(({ order, distM, closestApproachM }) => (
        <BreakdownRow
          key={order}
          color="danger"
          label={t('riding.summary.waypointAt', { number: order, ...formatDistance(distM, 2) })}
          value={
            closestApproachM === null
              ? t('riding.summary.missed')
              : t('riding.summary.missedBy', {
                  distance: formatShortDistance(closestApproachM).text,
                })
          }
        />
      ))}
      {missedWaypoints.length > maxWaypointCount && (
        <ListRow
          title={t('riding.summary.showAllMissed', { count: missedWaypoints.length })}
          onPress={() => setMaxWaypointCount(missedWaypoints.length)}
        />
      )}
      {ride.exceededSpeedZones.length === 0 && (
        <BreakdownRow
          color="success"
          label={t('riding.summary.speedZones')}
          value={t('riding.summary.noneExceeded')}
        />
      )}
      {ride.exceededSpeedZones.map(({ startDistM, limitKmh, maxSpeedKmh }, index) => (
        <BreakdownRow
          key={index}
          color="danger"
          label={t('riding.summary.speedZoneAt', {
            limit: formatSpeed(limitKmh).text,
            ...formatDistance(startDistM, 2),
          })}
          value={formatSpeed(maxSpeedKmh).text}
        />
      ))}
    </ListSection>
  );
}
