import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnitFormatter } from '@/shared/i18n';
import { useReadings } from '../../model/useReadings';
import { useWindowShape } from '../../model/useWindowShape';
import type { RideScreenProps } from '../rideScreenProps';
import { Instrument } from './Instrument';

const TOTAL_FLEX = 4 / 3;

/** The tripmaster's total and partial. */
export function Counters({
  readings,
  onCommand,
}: Pick<RideScreenProps, 'readings' | 'onCommand'>): ReactElement {
  const { t } = useTranslation();
  const { units, formatDistance } = useUnitFormatter();
  const { isLandscape, isCompact } = useWindowShape();
  const { total, partial, selectedCounter } = useReadings(readings, (values) => ({
    total: formatDistance(values.totalM, 2).value,
    partial: formatDistance(values.partialM, 2).value,
    selectedCounter: values.selectedCounter,
  }));
  const variant = isCompact && !isLandscape ? 'instrumentMedium' : 'instrumentLarge';
  return (
    <View
      role="radiogroup"
      className={`flex-row gap-hairline bg-border ${isLandscape ? 'flex-1' : ''}`}
    >
      <Instrument
        label={t('riding.instruments.total', { unit: t(`common.units.${units}`) })}
        value={total}
        variant={variant}
        flex={TOTAL_FLEX}
        isSelected={selectedCounter === 'total'}
        onPress={() => onCommand({ type: 'select_counter', counter: 'total' })}
      />
      <Instrument
        label={t('riding.instruments.partial')}
        value={partial}
        variant={variant}
        isSelected={selectedCounter === 'partial'}
        onPress={() => onCommand({ type: 'select_counter', counter: 'partial' })}
      />
    </View>
  );
}
