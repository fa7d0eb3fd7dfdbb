import { SURFACES } from '@dustbook/core/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Surface, SurfaceDistances } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText } from '@/shared/ui';

const SURFACE_CLASSES: Record<Surface, string> = {
  paved: 'bg-text',
  track: 'bg-accent',
  trail: 'bg-trail',
  off_piste: 'bg-offPiste',
  unknown: 'bg-border',
};

export function SurfaceBar({
  distancesM,
  hasLegend = false,
}: {
  distancesM: SurfaceDistances;
  hasLegend?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useUnitFormatter();
  const surfaces = SURFACES.filter((surface) => distancesM[surface] > 0);
  return (
    <View className="gap-sm">
      <View className="h-bar flex-row gap-2xs overflow-hidden rounded-pill">
        {surfaces.length === 0 && <View className="grow bg-border" />}
        {surfaces.map((surface) => (
          <View
            key={surface}
            className={SURFACE_CLASSES[surface]}
            style={{ flexGrow: distancesM[surface] }}
          />
        ))}
      </View>
      {hasLegend && surfaces.length > 0 && (
        <View accessible className="flex-row flex-wrap gap-x-md">
          {surfaces.map((surface) => (
            <View key={surface} className="flex-row items-center gap-xs">
              <View className={`h-bar w-bar rounded-pill ${SURFACE_CLASSES[surface]}`} />
              <AppText variant="metadata" color="secondary">
                {t(`routes.surfaces.${surface}`, {
                  distance: formatShortDistance(distancesM[surface]).text,
                })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
