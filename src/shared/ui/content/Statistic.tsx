import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function Statistic({
  label,
  value,
  unit,
}: {
  label: string;
  value: string;
  unit?: string;
}): ReactElement {
  return (
    <View accessible className="grow">
      <AppText variant="headline">
        {value}
        {unit !== undefined && <AppText variant="label">{` ${unit}`}</AppText>}
      </AppText>
      <AppText variant="metadata" color="secondary">
        {label}
      </AppText>
    </View>
  );
}
