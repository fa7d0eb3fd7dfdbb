import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Subscription } from '@/shared/api';
import { formatDate } from '@/shared/i18n';
import { AppText, Icon, ListRow, ListSection, Pill } from '@/shared/ui';

const PERIOD_TEXT_KEYS = { active: 'renews', canceled: 'ends', expired: 'paidUntil' } as const;

export interface PremiumSectionProps {
  isPremium: boolean;
  premiumUntil: string | null;
  /** Also null while the server is unreachable. */
  subscription: Pick<Subscription, 'status' | 'store'> | null;
  onOpenPaywall: () => void;
  onManageSubscription: () => void;
}

function UpgradeCard({
  premiumUntil,
  subscription,
  onOpenPaywall,
}: PremiumSectionProps): ReactElement {
  const { t } = useTranslation();
  const hasPremiumEnded = premiumUntil !== null || subscription !== null;
  return (
    <Pressable
      role="button"
      onPress={() => onOpenPaywall()}
      className="flex-row items-center gap-md rounded-card bg-accent p-lg active:opacity-80"
    >
      <Icon icon={Crown} size="lg" color="onAccent" />
      <View className="flex-1">
        <AppText variant="cardTitle" color="onAccent">
          {t('account.subscription.upgradeTitle')}
        </AppText>
        <AppText variant="metadata" color="onAccent">
          {t(
            hasPremiumEnded
              ? 'account.subscription.ended'
              : 'account.subscription.upgradeDescription'
          )}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="onAccent" />
    </Pressable>
  );
}

export function PremiumSection(props: PremiumSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isPremium, premiumUntil, subscription, onOpenPaywall, onManageSubscription } = props;
  if (!isPremium || premiumUntil === null) return <UpgradeCard {...props} />;
  const periodTextKey = subscription ? PERIOD_TEXT_KEYS[subscription.status] : 'paidUntil';
  return (
    <ListSection>
      <ListRow
        leading={<Icon icon={Crown} color="accent" />}
        title={t('account.subscription.premiumTitle')}
        description={t(`account.subscription.${periodTextKey}`, { date: formatDate(premiumUntil) })}
        trailing={<Pill tone="success" label={t('account.subscription.active')} />}
        onPress={onOpenPaywall}
      />
      <ListRow
        icon={CreditCard}
        title={t('account.subscription.manage')}
        description={
          subscription ? t(`account.subscription.stores.${subscription.store}`) : undefined
        }
        trailing={<Icon icon={ExternalLink} color="secondary" />}
        onPress={onManageSubscription}
      />
    </ListSection>
  );
}
