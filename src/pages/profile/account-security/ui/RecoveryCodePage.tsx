import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceRecoveryCode } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import { RecoveryCodeScreen } from './RecoveryCodeScreen';

export function RecoveryCodePage({ navigation }: PageProps<'RecoveryCode'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const replacement = useReplaceRecoveryCode({ mutation: { meta: { showsOwnError: true } } });
  const { mutate: copyCode } = useMutation({
    mutationFn: (recoveryCode: string) => setStringAsync(recoveryCode),
    onSuccess: () => toast.showMessage(t('account.recoveryCode.copied')),
  });
  return (
    <RecoveryCodeScreen
      recoveryCode={replacement.data?.recoveryCode ?? null}
      isBusy={replacement.isPending}
      error={replacement.error}
      onSubmit={(data) => replacement.mutate({ data })}
      onCopy={copyCode}
      onBack={navigation.goBack}
    />
  );
}
