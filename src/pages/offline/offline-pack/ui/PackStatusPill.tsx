import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackStatus } from '@/entities/offline-pack';
import { Pill, type Tone } from '@/shared/ui';

const STATUS_TONES: Record<PackStatus, Tone> = {
  queued: 'neutral',
  rendering: 'accent',
  downloading: 'accent',
  interrupted: 'neutral',
  error: 'danger',
  outdated: 'warning',
  ready: 'success',
};

export function PackStatusPill({ status }: { status: PackStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`offline.packStatuses.${status}`)} />;
}
