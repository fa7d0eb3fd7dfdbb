import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow } from '../content/ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the touch target, so that it works with gloves. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="active:opacity-70"
    >
      <ListRow
        {...rowProps}
        isUnavailable={isDisabled}
        trailing={
          <View
            className={`w-touch rounded-pill p-2xs ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'} ${isDisabled ? 'opacity-40' : ''}`}
          >
            <View className="h-2xl w-2xl rounded-pill bg-white" />
          </View>
        }
      />
    </Pressable>
  );
}
