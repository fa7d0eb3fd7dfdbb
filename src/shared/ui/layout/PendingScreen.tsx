import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api';
import { getErrorMessage } from '../../i18n';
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

function PendingContent({ state, onBack }: PendingScreenProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'loading') return <Skeleton shape="detail" itemCount={1} />;
  if (state.status === 'error' && !isRefusal(state.error))
    return <ErrorState error={state.error} onRetry={state.onRetry} />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.missingTitle')}
      message={state.status === 'error' ? getErrorMessage(state.error) : t('common.missingMessage')}
    >
      <Button variant="outlined" label={t('common.goBack')} onPress={onBack} />
    </EmptyState>
  );
}

/** Replaces a detail screen while its record is loading, unreadable, deleted or refused. */
export function PendingScreen(props: PendingScreenProps): ReactElement {
  return (
    <StackLayout title={props.title} onBack={props.onBack}>
      <PendingContent {...props} />
    </StackLayout>
  );
}
