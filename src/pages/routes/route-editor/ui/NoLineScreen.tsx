import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, StackLayout } from '@/shared/ui';

interface NoLineScreenProps {
  onBack: () => void;
  onOpenRoadbook: () => void;
}

export function NoLineScreen({ onBack, onOpenRoadbook }: NoLineScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('editor.title')} onBack={onBack}>
      <EmptyState
        icon={Rows3}
        tone="neutral"
        title={t('editor.noLine.title')}
        message={t('errors.roadbook_only')}
      >
        <Button label={t('editor.noLine.openRoadbook')} onPress={onOpenRoadbook} />
      </EmptyState>
    </StackLayout>
  );
}
