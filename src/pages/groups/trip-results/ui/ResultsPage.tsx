import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { getMemberLoadState } from '@/entities/group';
import { useUnitFormatter } from '@/shared/i18n';
import type { PageProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { PendingScreen } from '@/shared/ui';
import { findSelectedRider } from '../model/comparedRiders';
import { formatResultsText } from '../model/resultText';
import { useLiveResults } from '../model/useLiveResults';
import { ResultsScreen } from './ResultsScreen';

export function ResultsPage({ route, navigation }: PageProps<'TripResults'>): ReactElement {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const formatter = useUnitFormatter();
  const [selectedUserId, setSelectedUserId] = useState(userId);
  const resultsQuery = useLiveResults(tripId);
  const sharing = useMutation({ mutationFn: (message: string) => Share.share({ message }) });

  const state = getMemberLoadState(resultsQuery);
  if (state.status !== 'ready')
    return (
      <PendingScreen title={t('groups.results.title')} state={state} onBack={navigation.goBack} />
    );
  return (
    <ResultsScreen
      results={state.data}
      viewerId={userId}
      selectedRider={findSelectedRider(state.data.riders, selectedUserId)}
      refreshError={resultsQuery.error}
      onSelectRider={setSelectedUserId}
      onOpenMap={() => navigation.navigate('TripResultMap', { tripId, selectedUserId })}
      onShare={() => sharing.mutate(formatResultsText(state.data, formatter))}
      onBack={navigation.goBack}
    />
  );
}
