import type { Position } from '@dustbook/core/geometry';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/ui';
import { formatCoordinates } from '../model/coordinates';

export function CoordinatesRow({
  position,
  onCopy,
}: {
  position: Position;
  onCopy: (position: Position) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Copy}
      title={t('explore.place.copyCoordinates')}
      description={formatCoordinates(position)}
      trailing={null}
      onPress={() => onCopy(position)}
    />
  );
}
