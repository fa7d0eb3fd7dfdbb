import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberLoadState } from '@/entities/group';
import { useGetTripResults } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { PendingScreen } from '@/shared/ui';
import { findSelectedRider } from '../model/comparedRiders';
import { ResultMapScreen } from './ResultMapScreen';

export function ResultMapPage({ route, navigation }: PageProps<'TripResultMap'>): ReactElement {
  const { tripId, selectedUserId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const resultsQuery = useGetTripResults(tripId);
  const state = getMemberLoadState(resultsQuery);
  if (state.status !== 'ready')
    return <PendingScreen title={t('common.map.label')} state={state} onBack={navigation.goBack} />;
  return (
    <ResultMapScreen
      results={state.data}
      viewerId={userId}
      selectedRider={findSelectedRider(state.data.riders, selectedUserId)}
      onSelectRider={(riderId) => navigation.setParams({ selectedUserId: riderId })}
      onBack={navigation.goBack}
    />
  );
}
