import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rider } from '@/shared/api';
import { Avatar, ListRow, Pill } from '@/shared/ui';

interface RiderRowProps {
  rider: Rider;
  colorIndex: number;
  viewerId: string;
  organiserId: string;
  /** Not shown in the organiser's row. */
  action?: ReactNode;
}

export function RiderRow({
  rider: { userId, displayName },
  colorIndex,
  viewerId,
  organiserId,
  action,
}: RiderRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={displayName} colorIndex={colorIndex} />}
      title={displayName}
      description={userId === viewerId ? t('groups.you') : undefined}
      trailing={userId === organiserId ? <Pill label={t('groups.organiser')} /> : action}
    />
  );
}
