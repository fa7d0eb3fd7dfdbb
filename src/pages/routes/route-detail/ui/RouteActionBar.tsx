import Navigation from 'lucide-react-native/icons/navigation';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteSummary } from '@/shared/api';
import { ActionBar } from '@/shared/ui';

interface RouteActionBarProps {
  route: RouteSummary;
  onConvert: () => void;
  onShowConversion: () => void;
  onEdit: () => void;
  onOpenRoadbook: () => void;
  onNavigate: () => void;
}

export function RouteActionBar({
  route,
  onConvert,
  onShowConversion,
  onEdit,
  onOpenRoadbook,
  onNavigate,
}: RouteActionBarProps): ReactElement {
  const { t } = useTranslation();
  if (route.roadbookOnly && route.noteCount === 0)
    return (
      <ActionBar primary={{ label: t('routes.detail.writeNotes'), onPress: onOpenRoadbook }} />
    );
  if (route.version > 0) {
    return (
      <ActionBar
        secondary={{ label: t('routes.detail.roadbook'), onPress: onOpenRoadbook }}
        primary={{ label: t('routes.detail.navigate'), icon: Navigation, onPress: onNavigate }}
      />
    );
  }
  const editButton = { label: t('common.edit'), onPress: onEdit };
  if (route.status === 'converting')
    return (
      <ActionBar
        secondary={editButton}
        primary={{ label: t('routes.detail.showProgress'), onPress: onShowConversion }}
      />
    );
  const label = t(route.status === 'failed' ? 'common.retry' : 'routes.detail.convert');
  return (
    <ActionBar secondary={editButton} primary={{ label, icon: RefreshCw, onPress: onConvert }} />
  );
}
