import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../content/AppText';
import type { Tone } from '../content/tones';
import { DuneIllustration } from './DuneIllustration';

type Picture = { icon: LucideIcon; tone?: Tone } | { illustration: ReactElement };

type EmptyStateProps = Picture & {
  title: string;
  message?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
};

/** Joins the last two words with a no-break space, so that no line holds a single word. */
function bindLastWords(text: string): string {
  return text.replace(/ (\S+)$/, '\u00A0$1');
}

/** Has no horizontal padding, so its parent provides the gutter. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, message, children } = props;
  return (
    <View className="w-full max-w-message grow items-center justify-center gap-sm self-center py-xl">
      {'illustration' in props ? (
        props.illustration
      ) : (
        <DuneIllustration icon={props.icon} tone={props.tone ?? 'accent'} />
      )}
      <AppText role="heading" variant="appBar" className="mt-md text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondary" className="text-center">
          {bindLastWords(message)}
        </AppText>
      )}
      {children ? <View className="mt-lg w-full gap-sm">{children}</View> : null}
    </View>
  );
}
