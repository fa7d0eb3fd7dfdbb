import dayjs from 'dayjs';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration, useUnitFormatter } from '@/shared/i18n';
import { AppText, Avatar, Card, IconButton, NameDialog, Statistic } from '@/shared/ui';
import type { RideTotals } from '../model/rideTotals';

const MAX_DISTANCE_WITH_DECIMAL_M = 1_000_000;

interface RiderCardProps {
  displayName: string;
  createdAt: string;
  totals: RideTotals;
  onRename: (displayName: string) => void;
}

function Totals({ rideCount, distanceM, durationS, bestScore }: RideTotals): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const distance = formatDistance(distanceM, distanceM < MAX_DISTANCE_WITH_DECIMAL_M ? 1 : 0);
  return (
    <View className="flex-row flex-wrap gap-md">
      <Statistic label={t('account.profile.totals.rideCount')} value={String(rideCount)} />
      <Statistic label={t('common.distance')} value={distance.value} unit={distance.unit} />
      <Statistic
        label={t('account.profile.totals.duration')}
        value={formatDuration(durationS)}
        unit={t('account.profile.totals.hours')}
      />
      {bestScore !== null && (
        <Statistic label={t('account.profile.totals.bestScore')} value={String(bestScore)} />
      )}
    </View>
  );
}

export function RiderCard({
  displayName,
  createdAt,
  totals,
  onRename,
}: RiderCardProps): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);

  function submitName(name: string): void {
    onRename(name);
    setIsRenaming(false);
  }

  return (
    <Card className="gap-lg p-lg">
      <View className="-mr-sm flex-row items-center gap-md">
        <Avatar isLarge name={displayName} />
        <View className="flex-1">
          <AppText variant="appBar" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {t('account.profile.memberSince', { month: dayjs(createdAt).format('MMM YYYY') })}
          </AppText>
        </View>
        <IconButton
          icon={Pencil}
          label={t('account.profile.editName')}
          onPress={() => setIsRenaming(true)}
        />
      </View>
      <View className="h-hairline bg-divider" />
      <Totals {...totals} />
      {isRenaming && (
        <NameDialog
          title={t('account.profile.nameTitle')}
          initialName={displayName}
          onSubmit={submitName}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
