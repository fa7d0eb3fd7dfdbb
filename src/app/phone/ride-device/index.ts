export { phoneRideDevice } from './phoneRideDevice';
