import type { ReactElement } from 'react';
import { findSelectedRider } from '@/pages/groups/trip-results/model/comparedRiders';
import { ResultMapScreen } from '@/pages/groups/trip-results/ui/ResultMapScreen';
import { ResultsScreen } from '@/pages/groups/trip-results/ui/ResultsScreen';
import type { TripResults } from '@/shared/api';
import { sampleMemberId, sampleResults, sampleUnrankedResults } from '../../fixtures/sampleGroups';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const { riders } = sampleResults;
const ridersWithoutRide = riders.map((rider) => ({
  ...rider,
  rank: null,
  score: null,
  ride: null,
}));
const scoringRiders = [riders[0], { ...ridersWithoutRide[2], isScoring: true }];

function Results({
  results = sampleResults,
  refreshError,
}: {
  results?: TripResults;
  refreshError?: unknown;
}): ReactElement {
  return (
    <ResultsScreen
      results={results}
      viewerId={sampleMemberId}
      selectedRider={findSelectedRider(results.riders, sampleMemberId)}
      refreshError={refreshError}
      onSelectRider={ignoreEvent}
      onOpenMap={ignoreEvent}
      onShare={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

export default {
  ranked: () => <Results />,
  unranked: () => (
    <Results
      results={{ ...sampleUnrankedResults, riders: sampleUnrankedResults.riders.slice(1, 3) }}
    />
  ),
  scoring: () => <Results results={{ ...sampleResults, riders: scoringRiders }} />,
  empty: () => <Results results={{ ...sampleResults, riders: ridersWithoutRide }} />,
  offline: () => <Results refreshError={{ code: 'offline' }} />,
  map: () => (
    <ResultMapScreen
      results={sampleResults}
      viewerId={sampleMemberId}
      selectedRider={riders[1]}
      onSelectRider={ignoreEvent}
      onBack={ignoreEvent}
    />
  ),
} satisfies GalleryStates;
