import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, REDUCED_MAX_FONT_SCALE } from '../content/AppText';
import { Icon } from '../content/Icon';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isLocked?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  isLocked = false,
}: ActionTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={isLocked ? t('common.premiumOnly', { label }) : label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-xs active:opacity-60"
    >
      <View className="h-button w-button items-center justify-center rounded-pill bg-muted">
        <Icon icon={icon} />
        {isLocked && (
          <View className="absolute -right-2xs -top-2xs h-xl w-xl items-center justify-center rounded-pill bg-text">
            <Icon icon={Lock} size="xs" color="background" />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
