import { findCorners, prepareRoute, replayRide } from '@dustbook/core/navigation';
import { useState, type ReactElement } from 'react';
import { createStore } from 'zustand';
import type { RiddenRoute, RideReadings } from '@/entities/ride';
import { selectNavigationReadings } from '@/entities/ride/model/rideReadings';
import type { RidePreferences } from '@/pages/riding/ride/model/ridePreferences';
import { INITIAL_RIDE_VIEW, type RideView } from '@/pages/riding/ride/model/rideView';
import { BackgroundAccessDialog } from '@/pages/riding/ride/ui/BackgroundAccessDialog';
import { RideScreen } from '@/pages/riding/ride/ui/RideScreen';
import { UnitsContext } from '@/shared/i18n';
import { simplifyLine } from '@/shared/lib/lines';
import { completeSteps } from '@/shared/lib/steps';
import { createSampleFixes, sampleRiddenRoute } from '../../fixtures/sampleRides';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const EXCURSION_LENGTH_M = 200;

interface SampleRideProps {
  route?: RiddenRoute | null;
  distM?: number;
  /** Applies to the last 200 m. */
  offsetM?: number;
  mode?: RidePreferences['mode'];
  view?: Partial<RideView>;
  readings?: Partial<RideReadings>;
}

function simulateReadings(route: RiddenRoute | null, distM: number, offsetM: number): RideReadings {
  const excursionStartM = Math.max(0, distM - EXCURSION_LENGTH_M);
  const fixes = [
    ...createSampleFixes({ toM: excursionStartM, startT: 0 }),
    ...createSampleFixes({ fromM: excursionStartM, toM: distM, offsetM, startT: 0 }),
  ];
  const preparedRoute = prepareRoute(route);
  const corners = completeSteps(findCorners(preparedRoute, simplifyLine));
  const state = replayRide(
    preparedRoute,
    fixes.map((fix) => ({ type: 'fix', ...fix }))
  );
  return {
    ...selectNavigationReadings(preparedRoute, corners, state),
    recentPath: fixes,
    hasWriteFailed: false,
  };
}

function SampleRide({
  route = sampleRiddenRoute,
  distM = 12_720,
  offsetM = 0,
  mode = 'roadbook',
  view,
  readings,
}: SampleRideProps): ReactElement {
  const [store] = useState(() =>
    createStore(() => ({ ...simulateReadings(route, distM, offsetM), ...readings }))
  );
  return (
    <RideScreen
      route={route}
      readings={store}
      tilePack={null}
      view={{ ...INITIAL_RIDE_VIEW, isWarningShown: false, ...view }}
      preferences={{ mode, display: 'auto', orientation: 'default', isSoundOn: true }}
      onViewChange={ignoreEvent}
      onPreferencesChange={ignoreEvent}
      onCommand={ignoreEvent}
      onOpenRemoteKeys={ignoreEvent}
      onEnd={ignoreEvent}
    />
  );
}

export default {
  start: () => (
    <SampleRide
      distM={0}
      view={{ isWarningShown: true }}
      readings={{
        gpsSignal: { status: 'searching', accuracyM: null },
        capDeg: null,
        speedMps: null,
      }}
    />
  ),
  'background-permission': () => (
    <>
      <SampleRide distM={0} />
      <BackgroundAccessDialog onAnswer={ignoreEvent} />
    </>
  ),
  roadbook: () => <SampleRide />,
  'roadbook-landscape': () => <SampleRide />,
  'roadbook-only': () => (
    <SampleRide
      route={{ ...sampleRiddenRoute, geometry: [], waypoints: [] }}
      view={{ areNoteControlsShown: true }}
    />
  ),
  'over-limit': () => <SampleRide distM={3000} />,
  'speed-zone-in-miles': () => (
    <UnitsContext value="mi">
      <SampleRide
        distM={3000}
        readings={{ speedMps: 8, speedZoneAlert: { status: 'inside', limitKmh: 30 } }}
      />
    </UnitsContext>
  ),
  'signal-lost': () => (
    <SampleRide
      view={{ isLocked: true }}
      readings={{ gpsSignal: { status: 'lost', accuracyM: null }, speedMps: null }}
    />
  ),
  'storage-full': () => (
    <SampleRide
      readings={{
        hasWriteFailed: true,
        totalM: 1_288_880,
        partialM: 108_880,
        distanceToNoteM: 120_000,
        speedMps: 40,
      }}
    />
  ),
  'off-road': () => <SampleRide mode="offRoad" />,
  'off-road-landscape': () => <SampleRide mode="offRoad" />,
  'off-track': () => <SampleRide mode="offRoad" offsetM={120} />,
  'off-track-landscape': () => <SampleRide mode="offRoad" offsetM={120} />,
  'warning-landscape': () => <SampleRide distM={0} view={{ isWarningShown: true }} />,
  'last-notes': () => <SampleRide distM={18_600} />,
  finished: () => <SampleRide distM={19_000} />,
  recording: () => <SampleRide route={null} />,
  menu: () => <SampleRide view={{ overlay: 'menu' }} />,
  'menu-landscape': () => <SampleRide view={{ overlay: 'menu' }} />,
  end: () => <SampleRide view={{ overlay: 'endConfirmation' }} />,
  'end-landscape': () => <SampleRide view={{ overlay: 'endConfirmation' }} />,
} satisfies GalleryStates;
