import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceRecoveryCode } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useCopyText } from '@/shared/ui';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

export function RecoveryCodePage({ navigation }: PageProps<'RecoveryCode'>): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const replacement = useReplaceRecoveryCode({ mutation: { meta: { showsOwnError: true } } });
  return (
    <RecoveryCodeScreen
      recoveryCode={replacement.data?.recoveryCode ?? null}
      isBusy={replacement.isPending}
      error={replacement.error}
      onSubmit={(data) => replacement.mutate({ data })}
      onCopy={(recoveryCode) => copyText(recoveryCode, t('account.recoveryCode.copied'))}
      onBack={navigation.goBack}
    />
  );
}
