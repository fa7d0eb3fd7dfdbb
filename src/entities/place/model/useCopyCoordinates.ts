import type { Position } from '@dustbook/core/geometry';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '@/shared/ui';
import { formatCoordinates } from './coordinates';

export function useCopyCoordinates(): (position: Position) => void {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (position) => copyText(formatCoordinates(position), t('explore.place.coordinatesCopied'));
}
