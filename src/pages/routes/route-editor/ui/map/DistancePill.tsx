import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '@/shared/config';
import { useUnitFormatter } from '@/shared/i18n';
import { AppText } from '@/shared/ui';

export function DistancePill({ distanceM }: { distanceM: number }): ReactElement {
  const { t } = useTranslation();
  const distance = useUnitFormatter().formatDistance(distanceM).text;
  return (
    <View
      className="h-touch justify-center rounded-pill bg-surface px-lg"
      style={{ boxShadow: shadows.floating }}
    >
      <AppText
        isTabular
        variant="cardTitle"
        aria-label={t('editor.distance', { distance })}
        maxFontSizeMultiplier={1.2}
      >
        {distance}
      </AppText>
    </View>
  );
}
