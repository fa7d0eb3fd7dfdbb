import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackLayout } from '@/shared/ui';

const ROW_COUNT = 5;

export function RoadbookSkeleton({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('roadbook.title')} onBack={onBack} isScrollable={false}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="flex-1 overflow-hidden border-t-2 border-divider"
      >
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row gap-xl border-b-2 border-divider p-lg">
            <View className="h-3xl w-1/4 rounded-small bg-muted" />
            <View className="h-illustration flex-1 rounded-small bg-muted" />
            <View className="flex-1 gap-sm">
              <View className="h-lg rounded-small bg-muted" />
              <View className="h-md w-2/3 rounded-small bg-muted" />
            </View>
          </View>
        ))}
      </View>
    </StackLayout>
  );
}
