import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateRoute } from '@/features/create-route';
import { usePremiumGate } from '@/features/require-premium';
import type { PageProps } from '@/shared/navigation';
import { useSummaries } from '@/shared/session';
import { NameDialog } from '@/shared/ui';
import { NewRouteScreen } from './NewRouteScreen';

export function NewRoutePage({ navigation }: PageProps<'NewRoute'>): ReactElement {
  const { t } = useTranslation();
  const tracks = useSummaries('track');
  const creation = useCreateRoute();
  const { isLocked, runWithPremium } = usePremiumGate();
  const [isNamingRoadbook, setIsNamingRoadbook] = useState(false);
  return (
    <>
      <NewRouteScreen
        tracks={[...tracks].sort(
          (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)
        )}
        isPremiumLocked={isLocked}
        onBack={navigation.goBack}
        onDraw={() => navigation.replace('RouteEditor', {})}
        onImport={() => navigation.replace('Import')}
        onWriteRoadbook={() => runWithPremium(() => setIsNamingRoadbook(true))}
        onSelectTrack={({ id, name }) => {
          if (!creation.isPending) creation.mutate({ trackId: id, name });
        }}
      />
      {isNamingRoadbook && (
        <NameDialog
          title={t('routes.newRoute.roadbookOnly')}
          initialName=""
          confirmLabel={t('routes.newRoute.create')}
          isBusy={creation.isPending}
          onSubmit={(name) => creation.mutate({ trackId: null, name })}
          onCancel={() => setIsNamingRoadbook(false)}
        />
      )}
    </>
  );
}
