import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config';
import { Button, type ButtonProps } from '../controls/Button';

export function ActionBar({
  primary,
  secondary,
}: {
  primary: ButtonProps;
  secondary?: ButtonProps;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row gap-md border-t border-divider bg-surface px-lg pt-md"
      style={{ paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) }}
    >
      {secondary && <Button variant="outlined" className="w-secondaryAction" {...secondary} />}
      <Button className="flex-1" {...primary} />
    </View>
  );
}
