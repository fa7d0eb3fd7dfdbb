import { createContext, use } from 'react';
import type { Units } from '../api';
import { i18n } from './i18n';

const METERS_PER_UNIT = { km: 1000, mi: 1609.344, m: 1, yd: 0.9144, ft: 0.3048 };

const UNIT_SYSTEMS = {
  km: { long: 'km', short: 'm', height: 'm', speed: 'kmh' },
  mi: { long: 'mi', short: 'yd', height: 'ft', speed: 'mph' },
} as const;

interface Quantity {
  value: string;
  unit: string;
  /** The value and the unit together. */
  text: string;
}

export interface UnitFormatter {
  units: Units;
  /** Metres in one kilometre or mile. */
  metersPerUnit: number;
  /** Kilometres or miles. */
  formatDistance: (distanceM: number, decimalCount?: number) => Quantity;
  /** Metres or yards below 1,000 of them, and kilometres or miles from there. */
  formatShortDistance: (distanceM: number) => Quantity;
  formatElevation: (elevationM: number) => Quantity;
  formatSpeed: (speedKmh: number) => Quantity;
}

function createQuantity(
  amount: number,
  decimalCount: number,
  unitName: keyof typeof METERS_PER_UNIT | 'kmh' | 'mph'
): Quantity {
  const value = decimalCount === 0 ? String(Math.round(amount)) : amount.toFixed(decimalCount);
  const unit = i18n.t(`common.units.${unitName}`);
  return { value, unit, text: i18n.t('common.quantity', { value, unit }) };
}

export function createUnitFormatter(units: Units): UnitFormatter {
  const { long, short, height, speed } = UNIT_SYSTEMS[units];
  const metersPerUnit = METERS_PER_UNIT[long];
  const formatDistance = (distanceM: number, decimalCount: number = 1): Quantity =>
    createQuantity(distanceM / metersPerUnit, decimalCount, long);
  return {
    units,
    metersPerUnit,
    formatDistance,
    formatShortDistance(distanceM) {
      const amount = Math.round(distanceM / METERS_PER_UNIT[short]);
      return amount < 1000 ? createQuantity(amount, 0, short) : formatDistance(distanceM);
    },
    formatElevation: (elevationM) =>
      createQuantity(elevationM / METERS_PER_UNIT[height], 0, height),
    formatSpeed: (speedKmh) =>
      createQuantity((speedKmh * METERS_PER_UNIT.km) / metersPerUnit, 0, speed),
  };
}

const formatters = { km: createUnitFormatter('km'), mi: createUnitFormatter('mi') };

export const UnitsContext = createContext<Units>('km');

export function useUnitFormatter(): UnitFormatter {
  return formatters[use(UnitsContext)];
}
