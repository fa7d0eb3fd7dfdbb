import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStatus } from '@/shared/api';
import { Pill, type Tone } from '@/shared/ui';

const STATUS_TONES: Record<RouteStatus, Tone> = {
  draft: 'neutral',
  converting: 'accent',
  ready: 'success',
  failed: 'danger',
};

export function RouteStatusPill({ status }: { status: RouteStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`routes.status.${status}`)} />;
}
