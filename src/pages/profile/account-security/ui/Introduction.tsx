import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '@/shared/ui';

interface IntroductionProps {
  icon: LucideIcon;
  title: string;
  summary: string;
  isDestructive?: boolean;
}

export function Introduction({
  icon,
  title,
  summary,
  isDestructive = false,
}: IntroductionProps): ReactElement {
  return (
    <View className="gap-sm pt-sm">
      <View
        className={`mb-sm self-start rounded-pill p-lg ${isDestructive ? 'bg-dangerTint' : 'bg-accentTint'}`}
      >
        <Icon icon={icon} size="lg" color={isDestructive ? 'danger' : 'onAccentTint'} />
      </View>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondary">{summary}</AppText>
    </View>
  );
}
