import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type Tone } from '@/shared/ui';
import type { RoutePack } from '../model/routePack';

const STATUS_TONES = {
  queued: 'neutral',
  rendering: 'accent',
  downloading: 'accent',
  interrupted: 'neutral',
  error: 'danger',
  outdated: 'warning',
  ready: 'success',
} satisfies Record<string, Tone>;

export function PackStatusPill({ pack }: { pack: RoutePack }): ReactElement {
  const { t } = useTranslation();
  const status = pack.download?.status ?? (pack.isOutdated ? 'outdated' : 'ready');
  return <Pill tone={STATUS_TONES[status]} label={t(`offline.packStatuses.${status}`)} />;
}
