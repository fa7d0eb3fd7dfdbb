import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/shared/ui';

export function CrashScreen({
  resetErrorBoundary,
}: {
  resetErrorBoundary: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 px-lg">
      <EmptyState icon={Wrench} title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.continue')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
