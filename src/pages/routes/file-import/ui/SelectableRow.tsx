import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FileTrack, FileWaypoint } from '@/shared/gpx';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText, Icon } from '@/shared/ui';

const COORDINATE_DECIMAL_COUNT = 5;

interface SelectableRowProps {
  item: FileTrack | FileWaypoint;
  isSelected: boolean;
  /** The item's position in the joined route, from 1. It replaces the tick. */
  joinNumber?: number;
  onToggle: () => void;
}

export function SelectableRow({
  item,
  isSelected,
  joinNumber,
  onToggle,
}: SelectableRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useUnitFormatter();
  const description =
    'points' in item
      ? `${formatShortDistance(item.distanceM).text} · ${t('files.import.pointCount', { count: item.points.length })}`
      : item.note ||
        [item.lat, item.lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
  const selectionMark =
    joinNumber === undefined ? (
      <Icon icon={Check} size="sm" color="onAccent" />
    ) : (
      <AppText variant="label" color="onAccent">
        {joinNumber}
      </AppText>
    );
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${item.name}, ${description}`}
      onPress={onToggle}
      className="mx-lg min-h-appBar flex-row items-center gap-md border-t border-divider py-md active:opacity-60"
    >
      <View
        className={`min-h-2xl min-w-2xl items-center justify-center rounded-small border px-2xs ${isSelected ? 'border-accent bg-accent' : 'border-secondary bg-background'}`}
      >
        {isSelected && selectionMark}
      </View>
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="metadata" color="secondary" numberOfLines={1}>
          {description}
        </AppText>
      </View>
    </Pressable>
  );
}
