import { rideSimulator, simulatedLocation } from './simulatedLocation';

// End-to-end tests and the debugger's console control the simulator through this global.
Object.assign(globalThis, { rideSimulator });

export { rideSimulator, simulatedLocation };
export { simulatorSettings } from './simulatorSettings';
