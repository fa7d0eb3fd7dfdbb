import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Card, Icon } from '@/shared/ui';

interface SourceCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Shown above the text. */
  illustration?: ReactNode;
  /** Replaces the chevron. */
  badge?: ReactNode;
  onPress: () => void;
}

/** One way to start a route. */
export function SourceCard({
  icon,
  title,
  description,
  illustration,
  badge,
  onPress,
}: SourceCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      {illustration}
      <View className="flex-row items-center gap-md p-md">
        <View className="rounded-pill bg-accentTint p-md">
          <Icon icon={icon} size="lg" color="onAccentTint" />
        </View>
        <View className="flex-1 gap-2xs">
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="metadata" color="secondary">
            {description}
          </AppText>
        </View>
        {badge || <Icon icon={ChevronRight} color="secondary" />}
      </View>
    </Card>
  );
}
