import type { Page } from '@playwright/test';
import type { rideSimulator as simulator } from '@dev/location';
import type { SimulatorSettings } from '@dev/location/simulatorSettings';

/** A global of the page, which the callbacks of `page.evaluate` use. */
declare const rideSimulator: typeof simulator;

export function updateSimulator(page: Page, settings: Partial<SimulatorSettings>) {
  return page.evaluate((newSettings) => rideSimulator.updateSettings(newSettings), settings);
}

/** Rides `distanceM` at 36 km/h in no real time, and stops. */
export function rideDistance(page: Page, distanceM: number) {
  return page.evaluate((durationS) => {
    rideSimulator.updateSettings({ isMoving: true, speedKmh: 36 });
    const recording = rideSimulator.advanceTime(durationS);
    rideSimulator.updateSettings({ isMoving: false });
    return recording;
  }, distanceM / 10);
}

/** Delivers the fixes of the next `durationS` seconds at once. */
export function advanceTime(page: Page, durationS: number) {
  return page.evaluate((seconds) => rideSimulator.advanceTime(seconds), durationS);
}
