import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEraseSession } from '@/features/erase-session';
import { useIsPremium } from '@/features/require-premium';
import { useDeleteAccount } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { getServices } from '@/shared/platform';
import { useToast } from '@/shared/ui';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export function DeleteAccountPage({ navigation }: PageProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isPremium = useIsPremium();
  const eraseSession = useEraseSession();
  const settingsLink = useMutation({ mutationFn: getServices().billing.openSubscriptionSettings });
  const deletion = useDeleteAccount({
    mutation: {
      meta: { showsOwnError: true },
      async onSuccess() {
        await eraseSession();
        toast.showMessage(t('account.deletion.deleted'));
      },
    },
  });
  return (
    <DeleteAccountScreen
      isPremium={isPremium}
      isBusy={deletion.isPending}
      error={deletion.error}
      onSubmit={(data) => deletion.mutate({ data })}
      onManageSubscription={() => settingsLink.mutate()}
      onBack={navigation.goBack}
    />
  );
}
