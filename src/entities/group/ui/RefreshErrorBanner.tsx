import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

/** Marks content whose refresh failed. It renders nothing without an `error`. */
export function RefreshErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner icon={CloudOff} title={t('groups.refreshFailed')} message={getErrorMessage(error)} />
  );
}
