import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenServerPage } from '@/features/open-server-page';
import { useIsPremium } from '@/features/require-premium';
import type { PageProps } from '@/shared/navigation';
import { getServices } from '@/shared/platform';
import { useCurrentUser } from '@/shared/session';
import { useToast } from '@/shared/ui';
import { useCheckout } from '../model/useCheckout';
import { PaywallScreen } from './PaywallScreen';

export function PaywallPage({ navigation }: PageProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { premiumUntil } = useCurrentUser();
  const isPremium = useIsPremium();
  const [wasPremiumAtMount] = useState(isPremium);
  const checkout = useCheckout();
  const openServerPage = useOpenServerPage();
  const settingsLink = useMutation({ mutationFn: getServices().billing.openSubscriptionSettings });

  const hasBecomePremium = isPremium && !wasPremiumAtMount;
  useEffect(() => {
    if (!hasBecomePremium) return;
    toast.showMessage(t('account.paywall.unlocked'));
    navigation.goBack();
  }, [hasBecomePremium, navigation, t, toast]);

  return (
    <PaywallScreen
      checkout={checkout}
      subscribedUntil={isPremium ? premiumUntil : null}
      onManageSubscription={() => settingsLink.mutate()}
      onOpenServerPage={openServerPage}
      onClose={navigation.goBack}
    />
  );
}
