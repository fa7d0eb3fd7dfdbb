import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config';
import { useColors } from '../theme/ThemeScope';

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
}: {
  label: string;
  fraction: number;
  color?: ColorName;
}): ReactElement {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-bar overflow-hidden rounded-pill bg-divider"
    >
      <View
        className="h-full rounded-pill"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
