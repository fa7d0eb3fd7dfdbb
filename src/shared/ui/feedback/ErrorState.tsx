import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="neutral"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button variant="outlined" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
