import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config';
import { Button, type ButtonProps } from '../controls/Button';

interface ActionBarProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
  /** Shown above the buttons, such as the reason why their action failed. */
  notice?: ReactNode;
}

export function ActionBar({ primary, secondary, notice }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-md border-t border-divider bg-surface px-lg pt-md"
      style={{ paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) }}
    >
      {notice}
      <View className="flex-row gap-md">
        {secondary && (
          <Button variant="outlined" className="min-w-secondaryAction shrink" {...secondary} />
        )}
        <Button className="flex-auto" {...primary} />
      </View>
    </View>
  );
}
