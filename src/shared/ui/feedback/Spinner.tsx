import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { iconSizes, type ColorName } from '../../config';
import { useColors } from '../theme/ThemeScope';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size={iconSizes.lg} color={colors[color]} />
  );
}
