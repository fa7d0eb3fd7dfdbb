import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Icon, REDUCED_MAX_FONT_SCALE } from '@/shared/ui';
import { useWindowShape } from '../../model/useWindowShape';

interface MenuTileProps {
  icon: LucideIcon;
  label: string;
  /** The current value of a setting. A press selects the next one. */
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuTile({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
}: MenuTileProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isCompact } = useWindowShape();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <View className={`grow p-xs ${isLandscape ? 'w-1/4' : 'w-1/2'}`}>
      <Pressable
        role="button"
        aria-label={value === undefined ? label : t('riding.instruments.reading', { label, value })}
        onPress={onPress}
        className={`grow items-center justify-center gap-xs rounded-control px-sm active:opacity-60 ${value === undefined && !isLandscape ? 'py-xl' : 'py-sm'} ${isDestructive ? 'bg-dangerTint' : 'bg-muted'}`}
      >
        <Icon icon={icon} size={isCompact ? 'lg' : 'xl'} color={color} />
        <AppText
          variant="cardTitle"
          color={color}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          className="text-center"
        >
          {label}
        </AppText>
        {value !== undefined && (
          <AppText
            variant="bodyStrong"
            color="accent"
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {value}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}
