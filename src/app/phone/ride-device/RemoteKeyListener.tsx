import { useKeyEventListener } from 'expo-key-event';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { RemoteKeyListenerProps, RemoteKeyPress } from '@/shared/platform';

const FOCUS_NAVIGATION_KEYS = ['ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight', 'Tab'];

function KeySubscription({ onKeyPress }: RemoteKeyListenerProps): null {
  useKeyEventListener(({ key, repeat = false }) => onKeyPress({ key, isRepeat: repeat }), {
    // The `repeat` field is reported only with the modifiers.
    captureModifiers: true,
    preventReload: true,
  });
  return null;
}

/**
 * On Android the library listens through a focused view and does not consume keys, so an arrow key
 * moves the focus to a button. Subscribing again takes the focus back.
 */
export function RemoteKeyListener({ onKeyPress }: RemoteKeyListenerProps): ReactElement {
  const [subscriptionIndex, setSubscriptionIndex] = useState(0);

  function handleKeyPress(press: RemoteKeyPress): void {
    onKeyPress(press);
    if (Platform.OS === 'android' && FOCUS_NAVIGATION_KEYS.includes(press.key))
      setSubscriptionIndex((index) => index + 1);
  }

  return <KeySubscription key={subscriptionIndex} onKeyPress={handleKeyPress} />;
}
