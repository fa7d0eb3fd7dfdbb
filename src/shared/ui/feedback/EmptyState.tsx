import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { TONE_STYLES, type Tone } from '../content/tones';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-sm self-center px-2xl py-3xl">
      <View
        className={`mb-md h-illustration w-illustration items-center justify-center rounded-pill ${backgroundClass}`}
      >
        <Icon icon={icon} size="xl" color={color} />
      </View>
      <AppText role="heading" variant="appBar" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {children ? <View className="mt-lg w-full gap-sm">{children}</View> : null}
    </View>
  );
}
