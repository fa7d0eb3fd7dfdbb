import type { ReactElement } from 'react';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useIsOffline, useRecord } from '@/shared/session';
import { useRouteExport } from '../model/useRouteExport';
import { ExportSheet } from './ExportSheet';

export function ExportPage({ navigation, route: { params } }: PageProps<'Export'>): ReactElement {
  const routeQuery = useRecord('route', params.routeId);
  const isOffline = useIsOffline();
  const routeExport = useRouteExport();
  return (
    <ExportSheet
      routeState={getLoadState(routeQuery)}
      isOffline={isOffline}
      isExporting={routeExport.isPending}
      error={routeExport.error}
      onExport={(request) => routeExport.mutate(request, { onSuccess: () => navigation.goBack() })}
      onClearError={routeExport.reset}
      onClose={navigation.goBack}
    />
  );
}
