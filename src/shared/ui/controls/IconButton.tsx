import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { shadows } from '../../config';
import { Icon } from '../content/Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws a disc with a shadow, for use over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFloating = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-pill active:opacity-60 ${isFloating ? 'bg-surface' : ''}`}
      style={isFloating ? { boxShadow: shadows.floating } : undefined}
    >
      <Icon icon={icon} size="lg" color={isDisabled ? 'border' : 'text'} />
    </Pressable>
  );
}
