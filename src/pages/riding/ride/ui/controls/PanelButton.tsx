import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText, Icon } from '@/shared/ui';

const REPEAT_INTERVAL_MS = 120;

interface PanelButtonProps {
  label: string;
  /** Replaces the visible label. */
  icon?: LucideIcon;
  /** Holding the button calls `onPress` repeatedly. */
  isRepeating?: boolean;
  isAccented?: boolean;
  isDisabled?: boolean;
  /** The share of the bar's width, relative to the other buttons. */
  flex?: number;
  onPress: () => void;
}

export function PanelButton({
  label,
  icon,
  isRepeating = false,
  isAccented = false,
  isDisabled = false,
  flex = 1,
  onPress,
}: PanelButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeating(): void {
    onPress();
    setIsHeld(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={isRepeating ? startRepeating : undefined}
      onPressOut={() => setIsHeld(false)}
      className={`h-ridingTouch items-center justify-center rounded-control px-xs active:opacity-60 ${isAccented ? 'bg-accent' : 'bg-muted'}`}
      style={{ flex }}
    >
      {icon ? (
        <Icon icon={icon} size="lg" color={isDisabled ? 'border' : 'text'} />
      ) : (
        <AppText
          variant="appBar"
          color={isAccented ? 'onAccent' : 'text'}
          allowFontScaling={false}
          numberOfLines={2}
          className="text-center"
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
