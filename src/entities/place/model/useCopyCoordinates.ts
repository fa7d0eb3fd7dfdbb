import type { Position } from '@dustbook/core/geometry';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/ui';
import { formatCoordinates } from './coordinates';

export function useCopyCoordinates(): (position: Position) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return useMutation({
    mutationFn: (position: Position) => setStringAsync(formatCoordinates(position)),
    onSuccess: () => toast.showMessage(t('explore.place.coordinatesCopied')),
  }).mutate;
}
