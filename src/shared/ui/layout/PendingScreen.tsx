import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadState } from '../../lib/load-state';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';
import { StackLayout } from './StackLayout';

interface PendingScreenProps {
  title: string;
  /** `ready` means that the record does not exist. */
  state: LoadState<unknown>;
  onBack: () => void;
}

/** Stands in for a detail screen while its record is loading, unreadable or deleted. */
export function PendingScreen({ title, state, onBack }: PendingScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={title} onBack={onBack}>
      {state.status === 'loading' && <Skeleton shape="card" itemCount={1} />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.onRetry} />}
      {state.status === 'ready' && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('common.missingTitle')}
          message={t('common.missingMessage')}
        >
          <Button variant="outlined" label={t('common.goBack')} onPress={onBack} />
        </EmptyState>
      )}
    </StackLayout>
  );
}
