import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { TONE_STYLES, type Tone } from '../content/tones';

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  onPress,
}: BannerProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  const bannerClasses = `min-h-touch flex-row items-center gap-md rounded-control p-md ${backgroundClass}`;
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <AppText variant="metadata" color={color} className="flex-1">
        {title !== undefined && <AppText variant="label" color={color}>{`${title} `}</AppText>}
        {message}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible role="alert" className={bannerClasses}>
        {content}
      </View>
    );
  return (
    <Pressable role="button" onPress={onPress} className={`${bannerClasses} active:opacity-70`}>
      {content}
      <Icon icon={ChevronRight} size="sm" color={color} />
    </Pressable>
  );
}
