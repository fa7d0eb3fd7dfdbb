import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, StackLayout } from '@/shared/ui';

export function EndedShareScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('common.tabs.Explore')} onBack={onBack}>
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title={t('explore.detail.endedTitle')}
        message={t('explore.detail.endedMessage')}
      >
        <Button variant="outlined" label={t('common.goBack')} onPress={onBack} />
      </EmptyState>
    </StackLayout>
  );
}
