import type { Position } from '@dustbook/core/geometry';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/ui';
import type { RiderPosition } from '../model/useRiderPosition';

interface LocateButtonProps {
  rider: RiderPosition;
  onLocated: (position: Position) => void;
}

/** A floating button for a map. */
export function LocateButton({ rider, onLocated }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      isFloating
      icon={LocateFixed}
      label={t('explore.map.locate')}
      isDisabled={rider.isRequesting}
      onPress={() => rider.requestPosition(onLocated)}
    />
  );
}
