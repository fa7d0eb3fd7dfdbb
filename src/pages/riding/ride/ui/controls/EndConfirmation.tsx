import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/shared/ui';
import { PanelButton } from './PanelButton';

interface EndConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** The menu's End tile is on the right and the confirmation on the left, so a double tap ends nothing. */
export function EndConfirmation({ onConfirm, onCancel }: EndConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="dialog" aria-modal aria-label={t('riding.end.title')} className="flex-1">
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={Flag} title={t('riding.end.title')} message={t('riding.end.message')} />
      </ScrollView>
      <View className="flex-row gap-lg">
        <PanelButton isAccented label={t('riding.end.confirm')} onPress={onConfirm} />
        <PanelButton label={t('riding.end.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}
