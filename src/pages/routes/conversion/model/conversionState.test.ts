import { getConversionState } from './conversionState';

it.each([
  ['converting', false, 'offline', 'waiting'],
  ['converting', false, 'slow', 'working'],
  ['ready', false, 'offline', 'ready'],
  ['ready', true, 'synced', 'failed'],
  ['failed', true, 'synced', 'failed'],
  ['draft', false, 'synced', 'failed'],
] as const)(
  'maps status=%s, hasConversionFailed=%s and syncStatus=%s to %s',
  (status, hasConversionFailed, syncStatus, expectedState) => {
    expect(getConversionState({ status, hasConversionFailed }, syncStatus)).toBe(expectedState);
  }
);
