import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenServerPage } from '@/features/open-server-page';
import { useChangePassword } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import { ChangePasswordScreen } from './ChangePasswordScreen';

export function ChangePasswordPage({ navigation }: PageProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const openServerPage = useOpenServerPage();
  const passwordChange = useChangePassword({
    mutation: {
      meta: { showsOwnError: true },
      onSuccess: () => toast.showMessage(t('account.password.changed')),
    },
  });
  return (
    <ChangePasswordScreen
      isBusy={passwordChange.isPending}
      error={passwordChange.error}
      onSubmit={(data) => passwordChange.mutate({ data }, { onSuccess: () => navigation.goBack() })}
      onRecoverAccount={() => openServerPage('/account/recover')}
      onBack={navigation.goBack}
    />
  );
}
