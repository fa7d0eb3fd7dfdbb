import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '@/shared/ui';

const BENEFITS = [
  { name: 'offlineMaps', icon: Download },
  { name: 'editor', icon: Pencil },
  { name: 'exports', icon: Printer },
] as const;

export function PremiumBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-lg">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-md">
          <View className="rounded-pill bg-accentTint p-md">
            <Icon icon={icon} color="onAccentTint" />
          </View>
          <View className="flex-1">
            <AppText variant="button">{t(`account.paywall.benefits.${name}.title`)}</AppText>
            <AppText variant="metadata" color="secondary">
              {t(`account.paywall.benefits.${name}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
