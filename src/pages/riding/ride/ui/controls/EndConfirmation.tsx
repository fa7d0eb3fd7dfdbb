import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ReadingsStore } from '@/entities/ride';
import { formatDuration, useUnitFormatter } from '@/shared/i18n';
import { AppText } from '@/shared/ui';
import { useReadings } from '../../model/useReadings';
import { useWindowShape } from '../../model/useWindowShape';
import { Instrument } from '../instruments/Instrument';
import { PanelButton } from './PanelButton';

interface EndConfirmationProps {
  readings: ReadingsStore;
  onConfirm: () => void;
  onCancel: () => void;
}

function RideTotals({ readings }: { readings: ReadingsStore }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { isLandscape } = useWindowShape();
  const { distanceM, elapsedS, hit, total } = useReadings(readings, (values) => ({
    distanceM: values.distanceM,
    elapsedS: values.elapsedS,
    hit: values.waypointsHit,
    total: values.waypointsTotal,
  }));
  const distance = formatDistance(distanceM, 2);
  const totals = [
    { label: t('riding.end.distance', { unit: distance.unit }), value: distance.value },
    { label: t('riding.summary.time'), value: formatDuration(elapsedS, 'seconds') },
  ];
  if (total > 0) totals.push({ label: t('riding.summary.waypointsHit'), value: `${hit}/${total}` });
  return (
    <View className={`gap-hairline bg-border py-hairline ${isLandscape ? 'flex-row' : ''}`}>
      {totals.map(({ label, value }) => (
        <View key={label} className={`flex-row bg-black py-xs ${isLandscape ? 'flex-1' : ''}`}>
          <Instrument label={label} value={value} variant="instrumentMedium" />
        </View>
      ))}
    </View>
  );
}

/** The menu's End tile is on the right and the confirmation on the left, so a double tap ends nothing. */
export function EndConfirmation({
  readings,
  onConfirm,
  onCancel,
}: EndConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="dialog" aria-modal aria-label={t('riding.end.title')} className="flex-1">
      <ScrollView contentContainerClassName="grow justify-center gap-2xl py-md">
        <View className="gap-xs px-md">
          <AppText role="heading" variant="noteTotal" allowFontScaling={false}>
            {t('riding.end.title')}
          </AppText>
          <AppText variant="bodyStrong" color="secondary">
            {t('riding.end.message')}
          </AppText>
        </View>
        <RideTotals readings={readings} />
      </ScrollView>
      <View className="flex-row gap-lg">
        <PanelButton isAccented label={t('riding.end.confirm')} onPress={onConfirm} />
        <PanelButton label={t('riding.end.cancel')} onPress={onCancel} />
      </View>
    </View>
  );
}
