import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TONE_STYLES, type Tone } from './tones';

export function Pill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`rounded-pill px-md py-xs ${backgroundClass}`}>
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
