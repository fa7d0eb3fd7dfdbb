import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, EmptyState } from '@/shared/ui';
import { PanelButton } from './PanelButton';

interface EndConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** The two buttons are far apart, so that a gloved hand cannot press the wrong one. */
export function EndConfirmation({ onConfirm, onCancel }: EndConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="dialog" aria-modal aria-label={t('riding.end.title')} className="flex-1">
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={Flag} title={t('riding.end.title')} message={t('riding.end.message')}>
          <Button label={t('riding.end.confirm')} className="h-ridingTouch" onPress={onConfirm} />
        </EmptyState>
      </ScrollView>
      <View className="flex-row">
        <PanelButton label={t('riding.end.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}
