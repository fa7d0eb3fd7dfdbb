import { StatusBar } from 'expo-status-bar';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ServerPagePath } from '@/features/open-server-page';
import { SampleRoadbook } from '@/features/preview-roadbook';
import { shadows } from '@/shared/config';
import { formatDate } from '@/shared/i18n';
import { AppText, Banner, Button, IconButton, ThemeScope } from '@/shared/ui';
import type { Checkout } from '../model/useCheckout';
import { CheckoutPanel } from './CheckoutPanel';
import { PremiumBenefits } from './PremiumBenefits';

interface PaywallScreenProps {
  checkout: Checkout;
  /** Null for a rider without premium. */
  subscribedUntil: string | null;
  onManageSubscription: () => void;
  onOpenServerPage: (path: ServerPagePath) => void;
  onClose: () => void;
}

function Hero(): ReactElement {
  return (
    <ThemeScope scheme="dark" className="min-h-thumbnail grow">
      <View className="grow overflow-hidden bg-surface">
        <View className="absolute -right-3xl left-preview top-button">
          <SampleRoadbook rowCount={3} rotationDeg={-6} />
        </View>
      </View>
    </ThemeScope>
  );
}

function LegalLinks({ onOpenServerPage }: PaywallScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-center">
      {(['terms', 'privacy'] as const).map((pageName) => (
        <Pressable
          key={pageName}
          role="link"
          onPress={() => onOpenServerPage(`/${pageName}`)}
          className="min-h-touch justify-center px-md active:opacity-60"
        >
          <AppText variant="metadata" color="secondary" className="underline">
            {t(`account.paywall.${pageName}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

export function PaywallScreen(props: PaywallScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { checkout, subscribedUntil, onManageSubscription, onClose } = props;
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <ThemeScope scheme="dark" className="">
        <View className="bg-surface" style={{ height: insets.top }} />
      </ThemeScope>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <Hero />
        <View
          className="-mt-2xl gap-lg rounded-t-sheet bg-background px-lg pt-xl"
          style={{ boxShadow: shadows.upward }}
        >
          <AppText role="heading" variant="tabTitle">
            {t('account.paywall.title')}
          </AppText>
          <PremiumBenefits />
          {subscribedUntil === null ? (
            <CheckoutPanel {...checkout} />
          ) : (
            <>
              <Banner
                tone="success"
                icon={BadgeCheck}
                title={t('account.paywall.subscribedTitle')}
                message={t('account.paywall.subscribed', { date: formatDate(subscribedUntil) })}
              />
              <Button
                variant="outlined"
                label={t('account.subscription.manage')}
                onPress={onManageSubscription}
              />
            </>
          )}
        </View>
        <LegalLinks {...props} />
      </ScrollView>
      <View className="absolute left-lg mt-sm" style={{ top: insets.top }}>
        <ThemeScope scheme="light" className="">
          <IconButton isFloating icon={X} label={t('common.close')} onPress={onClose} />
        </ThemeScope>
      </View>
    </View>
  );
}
