import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncBannerProps } from '@/entities/sync-queue';
import type { PageProps } from '@/shared/navigation';
import { useRecord, useSaveChanges, useSummaries } from '@/shared/session';
import { PendingScreen } from '@/shared/ui';
import { ConversionScreen } from './ConversionScreen';

export function ConversionPage({
  navigation,
  route: { params },
}: PageProps<'Conversion'>): ReactElement {
  const { t } = useTranslation();
  const { routeId } = params;
  const route = useSummaries('route').find(({ id }) => id === routeId);
  const roadbook = useRecord('route', routeId).data ?? null;
  const sync = useSyncBannerProps();
  const { mutate: saveChanges } = useMutation({ mutationFn: useSaveChanges() });

  if (!route)
    return (
      <PendingScreen
        title={t('routes.conversion.title')}
        state={{ status: 'ready', data: null }}
        onBack={navigation.goBack}
      />
    );
  return (
    <ConversionScreen
      route={route}
      roadbook={roadbook}
      sync={sync}
      onBack={navigation.goBack}
      onRetry={() =>
        saveChanges([
          {
            kind: 'convert',
            recordType: 'route',
            recordId: routeId,
            junctionsOnly: route.junctionsOnly,
          },
        ])
      }
      onOpenRoadbook={() => navigation.replace('Roadbook', { routeId })}
    />
  );
}
