import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fixedColors, riderColors } from '../../config';
import { AppText } from './AppText';

export function Avatar({
  name,
  colorIndex = 0,
  isLarge = false,
}: {
  name: string;
  colorIndex?: number;
  isLarge?: boolean;
}): ReactElement {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-pill ${isLarge ? 'h-ridingTouch w-ridingTouch' : 'h-avatar w-avatar'}`}
      style={{ backgroundColor: riderColors[colorIndex % riderColors.length].tint }}
    >
      <AppText
        variant={isLarge ? 'tabTitle' : 'button'}
        allowFontScaling={false}
        style={{ color: fixedColors.black }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
