import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, StackLayout } from '@/shared/ui';

interface EmptyRideScreenProps {
  onBack: () => void;
  onDiscard: () => void;
}

export function EmptyRideScreen({ onBack, onDiscard }: EmptyRideScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('riding.summary.title')} onBack={onBack}>
      <EmptyState
        icon={SatelliteDish}
        tone="neutral"
        title={t('riding.summary.emptyTitle')}
        message={t('riding.summary.emptyMessage')}
      >
        <Button label={t('common.discard')} onPress={onDiscard} />
      </EmptyState>
    </StackLayout>
  );
}
