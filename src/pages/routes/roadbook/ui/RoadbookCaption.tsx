import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Route } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText } from '@/shared/ui';

/** The length also gives the unit of the rows, which print none. */
export function RoadbookCaption({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const distance = useUnitFormatter().formatDistance(route.distanceM).text;
  return (
    <View accessible className="flex-row gap-md px-lg pb-sm">
      <AppText variant="label" numberOfLines={1} className="flex-1">
        {route.name}
      </AppText>
      <AppText variant="metadata" color="secondary">
        {t('roadbook.caption', { distance, count: route.notes.length })}
      </AppText>
    </View>
  );
}
