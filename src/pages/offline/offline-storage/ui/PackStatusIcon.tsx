import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactElement } from 'react';
import type { PackStatus } from '@/entities/offline-pack';
import { Icon } from '@/shared/ui';

const STATUS_ICONS: Record<PackStatus, ComponentProps<typeof Icon>> = {
  queued: { icon: Clock, color: 'secondary' },
  rendering: { icon: CircleArrowDown, color: 'accent' },
  downloading: { icon: CircleArrowDown, color: 'accent' },
  interrupted: { icon: CirclePause, color: 'secondary' },
  error: { icon: CircleAlert, color: 'danger' },
  outdated: { icon: RefreshCw, color: 'warning' },
  ready: { icon: CircleCheck, color: 'success' },
};

export function PackStatusIcon({ status }: { status: PackStatus }): ReactElement {
  return <Icon size="lg" {...STATUS_ICONS[status]} />;
}
