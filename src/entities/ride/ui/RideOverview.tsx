import { listAcceptedFixesInSteps } from '@dustbook/core/navigation';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Ride } from '@/shared/api';
import { formatDateTime } from '@/shared/i18n';
import { useStepsResult } from '@/shared/lib/steps';
import { AppText, ElevationProfile, MapLayout } from '@/shared/ui';
import { RiddenLineMap, type RiddenLineMapProps } from './RiddenLineMap';
import { RideStatistics } from './RideStatistics';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreRing } from './ScoreRing';

interface RideOverviewProps extends Pick<RiddenLineMapProps, 'routeGeometry' | 'tilePack'> {
  ride: Ride;
  title: string;
  notice?: ReactNode;
  /** Floating icon buttons. */
  actions?: ReactNode;
  /** An `ActionBar`. */
  footer: ReactNode;
  onBack: () => void;
}

/** The map and figures of a ride, before and after it is saved. */
export function RideOverview({
  ride,
  title,
  notice,
  actions,
  footer,
  onBack,
  ...mapProps
}: RideOverviewProps): ReactElement {
  const listPoints = useCallback(() => listAcceptedFixesInSteps(ride.points), [ride.points]);
  const points = useStepsResult(listPoints) ?? [];
  const isScored = ride.routeName !== null;
  const startTime = formatDateTime(ride.startedAt);
  return (
    <MapLayout
      actions={actions}
      details={<ElevationProfile distanceM={ride.distanceM} points={points} />}
      onBack={onBack}
      footer={footer}
      renderMap={(coveredInsets) =>
        points.length > 0 && (
          <RiddenLineMap
            {...mapProps}
            positions={points}
            waypoints={ride.waypoints}
            coveredInsets={coveredInsets}
          />
        )
      }
    >
      <View className="flex-row items-center gap-lg">
        {isScored && <ScoreRing size="large" score={ride.score} />}
        <View className="flex-1">
          <AppText role="heading" variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {isScored && ride.routeName !== title ? `${ride.routeName} · ${startTime}` : startTime}
          </AppText>
        </View>
      </View>
      <RideStatistics {...ride} />
      {isScored && <ScoreBreakdown ride={ride} />}
      {notice}
    </MapLayout>
  );
}
