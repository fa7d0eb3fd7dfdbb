import type { ReactElement } from 'react';
import type { Checkout } from '@/pages/profile/paywall/model/useCheckout';
import { PaywallScreen } from '@/pages/profile/paywall/ui/PaywallScreen';
import { i18n } from '@/shared/i18n';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function Paywall({
  subscribedUntil = null,
  ...checkout
}: Partial<Checkout> & { subscribedUntil?: string | null }): ReactElement {
  return (
    <PaywallScreen
      checkout={{
        price: { status: 'ready', data: '€29.99' },
        isPaymentPending: false,
        runningAction: null,
        failureMessage: null,
        startAction: ignoreEvent,
        ...checkout,
      }}
      subscribedUntil={subscribedUntil}
      onManageSubscription={ignoreEvent}
      onOpenServerPage={ignoreEvent}
      onClose={ignoreEvent}
    />
  );
}

export default {
  ready: () => <Paywall />,
  loading: () => <Paywall price={{ status: 'loading' }} />,
  purchasing: () => <Paywall runningAction="purchase" />,
  unavailable: () => <Paywall price={{ status: 'error', error: null, onRetry: ignoreEvent }} />,
  pending: () => <Paywall isPaymentPending />,
  failed: () => <Paywall failureMessage={i18n.t('account.paywall.storeFailures.purchase')} />,
  subscribed: () => <Paywall subscribedUntil="2031-04-17T10:00:00Z" />,
} satisfies GalleryStates;
