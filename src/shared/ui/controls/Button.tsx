import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '../../config';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { Spinner } from '../feedback/Spinner';

type ButtonVariant = 'accent' | 'outlined' | 'destructive' | 'plain' | 'plainDestructive';

const BUTTON_STYLES: Record<ButtonVariant, { classes: string; color: ColorName }> = {
  accent: { classes: 'bg-accent', color: 'onAccent' },
  outlined: { classes: 'border border-border bg-surface', color: 'text' },
  destructive: { classes: 'bg-danger', color: 'onAccent' },
  plain: { classes: '', color: 'text' },
  plainDestructive: { classes: '', color: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const color = isDisabled ? 'secondary' : BUTTON_STYLES[variant].color;
  const classes = isDisabled && variant !== 'plain' ? 'bg-muted' : BUTTON_STYLES[variant].classes;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-button items-center justify-center rounded-control px-md py-xs active:opacity-70 ${classes} ${className}`}
    >
      <View className={`max-w-full flex-row items-center gap-sm ${isBusy ? 'opacity-0' : ''}`}>
        {icon && <Icon icon={icon} color={color} />}
        <AppText variant="button" color={color} className="shrink text-center">
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View className="absolute">
          <Spinner color={color} />
        </View>
      )}
    </Pressable>
  );
}
