import { unsavedRideStore } from '@/entities/ride';
import type { RidePoint } from '@/shared/api';
import type { LocationService, LocationUpdateOptions } from '@/shared/platform';
import {
  advanceRider,
  createFix,
  createRider,
  DEMO_POSITION,
  type SimulatedRider,
} from './simulatedRider';
import { simulatorSettings, type SimulatorSettings } from './simulatorSettings';

interface Simulation extends Pick<LocationUpdateOptions, 'onFixes'> {
  rider: SimulatedRider;
  timer: ReturnType<typeof setInterval>;
}

let simulation: Simulation | null = null;

/** Delivers the fixes of the next `durationS` seconds at once, and resolves when they are recorded. */
async function advanceTime(durationS: number): Promise<void> {
  if (simulation === null) throw new Error('advanceTime was called while updates are stopped');
  const settings = simulatorSettings.getState();
  const fixes: RidePoint[] = [];
  for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
    simulation.rider = advanceRider(simulation.rider, settings);
    fixes.push(createFix(simulation.rider, settings.offsetM));
  }
  if (settings.hasSignal) await simulation.onFixes(fixes);
}

function stopSimulation(): void {
  if (simulation) clearInterval(simulation.timer);
  simulation = null;
}

/** Rides along the route of the current ride. */
export const simulatedLocation: LocationService = {
  async getCurrentPosition() {
    const { access } = simulatorSettings.getState();
    return access === 'denied' || access === 'services_off' ? null : DEMO_POSITION;
  },
  getAccess: async () => simulatorSettings.getState().access,
  canRequestBackgroundAccess: async () => false,
  requestBackgroundAccess: async () => undefined,
  openSettings: async () => simulatorSettings.setState({ access: 'granted' }),
  async startUpdates({ onFixes }) {
    stopSimulation();
    const { session } = unsavedRideStore.getState();
    if (session === null) throw new Error('startUpdates was called without a ride');
    const rider = createRider(session);
    const timer = setInterval(() => advanceTime(simulatorSettings.getState().timeFactor), 1000);
    simulation = { rider, timer, onFixes };
    void onFixes([createFix(rider, simulatorSettings.getState().offsetM)]);
  },
  stopUpdates: async () => stopSimulation(),
};

export const rideSimulator = {
  advanceTime,
  updateSettings: (settings: Partial<SimulatorSettings>): void =>
    simulatorSettings.setState(settings),
};
