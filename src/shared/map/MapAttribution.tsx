import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mapColors, spacing } from '../config';
import { AppText } from '../ui';

export function MapAttribution({ bottomInset = 0 }: { bottomInset?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute right-xs rounded-small px-xs"
      style={{ bottom: bottomInset + spacing.xs, backgroundColor: mapColors.glass }}
    >
      <AppText
        variant="attribution"
        allowFontScaling={false}
        style={{ color: mapColors.secondary }}
      >
        {t('common.map.attribution')}
      </AppText>
    </View>
  );
}
