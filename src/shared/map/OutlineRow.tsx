import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../config';
import { AppText, Card, Icon } from '../ui';
import { OutlinePreview } from './OutlinePreview';

interface OutlineRowProps {
  /** Without an outline the row shows a pin. */
  outline?: string;
  title: string;
  facts: string[];
  trailing?: ReactNode;
  onPress: () => void;
}

/** A compact card for a track, a ride or a place. */
export function OutlineRow({
  outline,
  title,
  facts,
  trailing,
  onPress,
}: OutlineRowProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-md p-md">
      <View className="h-preview w-preview items-center justify-center rounded-control bg-sand p-xs">
        {outline ? (
          <OutlinePreview outline={outline} width={sizes.preview} height={sizes.preview} />
        ) : (
          <Icon icon={MapPin} size="lg" color="accent" />
        )}
      </View>
      <View className="flex-1 gap-2xs">
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="metadata" color="secondary" numberOfLines={2}>
          {facts.join(' · ')}
        </AppText>
      </View>
      {trailing ?? <Icon icon={ChevronRight} color="secondary" />}
    </Card>
  );
}
