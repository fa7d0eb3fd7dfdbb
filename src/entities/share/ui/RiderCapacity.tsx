import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ProgressBar } from '@/shared/ui';
import { isShareFull, type Share } from '../model/shareStatus';

export function RiderCapacity({ share }: { share: Share }): ReactElement {
  const { t } = useTranslation();
  const { ridersCount, capacity } = share;
  return (
    <View className="gap-xs">
      <AppText variant="label">
        {t('explore.share.riders', { ridersCount, count: capacity })}
      </AppText>
      <ProgressBar
        label={t('explore.share.capacityUsed')}
        fraction={ridersCount / capacity}
        color={isShareFull(share) ? 'secondary' : 'success'}
      />
    </View>
  );
}
