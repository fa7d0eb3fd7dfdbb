import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/shared/ui';
import { isShareFull, type Share } from '../model/shareStatus';

export function SharePills({ share, viewerId }: { share: Share; viewerId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {share.ownerId === viewerId && <Pill tone="accent" label={t('explore.share.own')} />}
      {share.hasJoined && <Pill tone="success" label={t(`explore.share.joined.${share.kind}`)} />}
      {isShareFull(share) && <Pill tone="strong" label={t('explore.share.full')} />}
    </>
  );
}
