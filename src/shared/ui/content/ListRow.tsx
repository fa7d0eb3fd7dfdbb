import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASSES = 'min-h-appBar flex-row items-center gap-md px-lg py-sm';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Dims the title only, since the description gives the reason. */
  isUnavailable?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  isDestructive = false,
  isUnavailable = false,
  onPress,
}: ListRowProps): ReactElement {
  const regularColor = isUnavailable ? 'secondary' : 'text';
  const color = isDestructive ? 'danger' : regularColor;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View className="flex-1 py-xs">
        <AppText variant="bodyStrong" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="metadata" color="secondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="secondary" />}
    </Pressable>
  );
}
