import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Banner, Button, Spinner } from '@/shared/ui';
import type { Checkout } from '../model/useCheckout';

/** `price` is null while it loads. */
function PlanCard({ price }: { price: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="min-h-preview flex-row items-center gap-md rounded-card border border-accent bg-surface px-lg py-md"
    >
      <View className="flex-1">
        <AppText variant="button">{t('account.paywall.plan')}</AppText>
        <AppText variant="metadata" color="secondary">
          {t('account.paywall.renewal')}
        </AppText>
      </View>
      {price === null ? (
        <Spinner />
      ) : (
        <View className="items-end">
          <AppText variant="cardTitle">{price}</AppText>
          <AppText variant="metadata" color="secondary">
            {t('account.paywall.period')}
          </AppText>
        </View>
      )}
    </View>
  );
}

function Offer({ price, isPaymentPending, runningAction, startAction }: Checkout): ReactElement {
  const { t } = useTranslation();
  if (isPaymentPending) {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={t('account.paywall.pendingTitle')}
        message={t('account.paywall.pending')}
      />
    );
  }
  if (price.status === 'error') {
    return (
      <>
        <Banner
          icon={CloudOff}
          title={t('account.paywall.unavailableTitle')}
          message={t('account.paywall.unavailable')}
        />
        <Button variant="outlined" label={t('common.retry')} onPress={price.onRetry} />
      </>
    );
  }
  return (
    <>
      <PlanCard price={price.status === 'ready' ? price.data : null} />
      <Button
        label={t('account.paywall.subscribe')}
        isBusy={runningAction === 'purchase'}
        isDisabled={price.status === 'loading' || runningAction === 'restore'}
        onPress={() => startAction('purchase')}
      />
    </>
  );
}

export function CheckoutPanel(checkout: Checkout): ReactElement {
  const { t } = useTranslation();
  const { failureMessage, runningAction, startAction } = checkout;
  return (
    <View className="gap-sm">
      <View className="gap-md">
        {failureMessage !== null && (
          <Banner tone="danger" icon={CircleAlert} message={failureMessage} />
        )}
        <Offer {...checkout} />
      </View>
      <Button
        variant="plain"
        label={t('account.paywall.restore')}
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction === 'purchase'}
        onPress={() => startAction('restore')}
      />
    </View>
  );
}
