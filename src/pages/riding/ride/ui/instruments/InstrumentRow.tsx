import { convertToKmh } from '@dustbook/core/navigation';
import { formatCap } from '@dustbook/core/wording';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReadingsStore, RideReadings } from '@/entities/ride';
import { i18n, useUnitFormatter } from '@/shared/i18n';
import type { RideMode } from '../../model/rideView';
import { useReadings } from '../../model/useReadings';
import { useWindowShape } from '../../model/useWindowShape';
import { Instrument } from './Instrument';

const UNKNOWN_VALUE = '–';
const CAP_FLEX = 1.2;
const DISTANCE_FLEX = 1.4;

function selectDistance(
  values: RideReadings,
  mode: RideMode
): { label: string; distanceM: number | null } {
  if (mode === 'recording')
    return { label: i18n.t('riding.instruments.ridden'), distanceM: values.distanceM };
  if (mode === 'roadbook')
    return { label: i18n.t('riding.instruments.toNote'), distanceM: values.distanceToNoteM };
  if (values.nextWaypoint === null)
    return { label: i18n.t('riding.instruments.toFinish'), distanceM: values.remainingM };
  const { order, distanceM } = values.nextWaypoint;
  return { label: i18n.t('riding.instruments.waypoint', { number: order }), distanceM };
}

/** CAP, speed, and the distance that matters in `mode`. */
export function InstrumentRow({
  readings,
  mode,
}: {
  readings: ReadingsStore;
  mode: RideMode;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useUnitFormatter();
  const variant = useWindowShape().isCompact ? 'noteTotal' : 'instrumentSmall';
  const { capDeg, speedMps, label, distanceM } = useReadings(readings, (values) => ({
    capDeg: values.capDeg,
    speedMps: values.speedMps,
    ...selectDistance(values, mode),
  }));
  const speed = formatSpeed(convertToKmh(speedMps ?? 0));
  const distanceInstrument = (
    <Instrument
      label={label}
      value={distanceM === null ? UNKNOWN_VALUE : formatDistance(distanceM, 2).value}
      variant={variant}
      flex={DISTANCE_FLEX}
    />
  );
  return (
    <View className="flex-row gap-hairline bg-border pt-hairline">
      {mode === 'offRoad' && distanceInstrument}
      <Instrument
        label={t('riding.instruments.cap')}
        value={capDeg === null ? UNKNOWN_VALUE : formatCap(capDeg)}
        variant={variant}
        flex={CAP_FLEX}
      />
      <Instrument
        label={speed.unit}
        value={speedMps === null ? UNKNOWN_VALUE : speed.value}
        variant={variant}
      />
      {mode !== 'offRoad' && distanceInstrument}
    </View>
  );
}
