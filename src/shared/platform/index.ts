export { getServices, setServices, type AppServices } from './appServices';
export type * from './billing';
export type * from './datePicker';
export type * from './documents';
export type * from './location';
export type * from './rideDevice';
