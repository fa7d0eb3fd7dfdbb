import { formatCap } from '@dustbook/core/wording';
import type { RideReadings } from '@/entities/ride';
import { i18n, type UnitFormatter } from '@/shared/i18n';

export interface RideAlert {
  kind:
    | 'searching'
    | 'signalLost'
    | 'offTrack'
    | 'overLimit'
    | 'speedZone'
    | 'storageFull'
    | 'finished'
    | 'none';
  text: string;
  limitKmh?: number;
}

function createAlert(kind: Exclude<RideAlert['kind'], 'offTrack' | 'none'>): RideAlert {
  return { kind, text: i18n.t(`riding.alerts.${kind}`) };
}

/** Returns the most urgent message. Without a signal the others are out of date, so that comes first. */
export function selectAlert(
  readings: RideReadings,
  hasRoute: boolean,
  formatter: UnitFormatter
): RideAlert {
  const { gpsSignal, routeReturn, speedZoneAlert } = readings;
  if (gpsSignal.status === 'searching') return createAlert('searching');
  if (gpsSignal.status === 'lost') return createAlert('signalLost');
  if (routeReturn) {
    const distance = formatter.formatShortDistance(routeReturn.distanceM).text;
    const cap = formatCap(routeReturn.bearingDeg);
    return { kind: 'offTrack', text: i18n.t('riding.alerts.offTrack', { distance, cap }) };
  }
  if (speedZoneAlert) {
    const kind = speedZoneAlert.status === 'over_limit' ? 'overLimit' : 'speedZone';
    return { ...createAlert(kind), limitKmh: speedZoneAlert.limitKmh };
  }
  if (readings.hasWriteFailed) return createAlert('storageFull');
  if (readings.isFinished) return createAlert('finished');
  if (!hasRoute) return { kind: 'none', text: i18n.t('riding.alerts.recording') };
  const distance = formatter.formatDistance(readings.remainingM).text;
  return { kind: 'none', text: i18n.t('riding.alerts.remaining', { distance }) };
}
