import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../content/Card';

function TextLines(): ReactElement {
  return (
    <View className="grow gap-sm">
      <View className="h-lg w-2/3 rounded-small bg-muted" />
      <View className="h-md w-1/2 rounded-small bg-muted" />
    </View>
  );
}

const SHAPES = {
  detail: (
    <View className="gap-xl">
      <View className="h-inlineMap rounded-card bg-muted" />
      <TextLines />
      <View className="flex-row">
        <TextLines />
        <TextLines />
        <TextLines />
      </View>
      <View className="h-preview rounded-card bg-muted" />
      <View className="h-preview rounded-card bg-muted" />
    </View>
  ),
  card: (
    <Card>
      <View className="h-thumbnail bg-muted" />
      <View className="p-lg">
        <TextLines />
      </View>
    </Card>
  ),
  row: (
    <Card className="flex-row items-center gap-md p-md">
      <View className="h-touch w-touch rounded-control bg-muted" />
      <TextLines />
    </Card>
  ),
};

export function Skeleton({
  shape,
  itemCount = 3,
}: {
  shape: keyof typeof SHAPES;
  itemCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-md">
      {Array.from({ length: itemCount }, (_, index) => (
        <View key={index}>{SHAPES[shape]}</View>
      ))}
    </View>
  );
}
