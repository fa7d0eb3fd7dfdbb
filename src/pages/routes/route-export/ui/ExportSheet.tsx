import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@/shared/api';
import type { LoadState } from '@/shared/lib/load-state';
import { EmptyState, ErrorState, Sheet, Skeleton } from '@/shared/ui';
import { ExportOptions, type ExportOptionsProps } from './ExportOptions';

export interface ExportSheetProps extends Omit<ExportOptionsProps, 'route'> {
  routeState: LoadState<Route | null>;
  onClose: () => void;
}

export function ExportSheet({
  routeState,
  onClose,
  ...optionsProps
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(): ReactElement {
    if (routeState.status === 'loading') return <Skeleton shape="row" />;
    if (routeState.status === 'error')
      return <ErrorState error={routeState.error} onRetry={routeState.onRetry} />;
    if (routeState.data) return <ExportOptions {...optionsProps} route={routeState.data} />;
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common.missingTitle')}
        message={t('common.missingMessage')}
      />
    );
  }

  return (
    <Sheet title={t('files.export.title')} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
