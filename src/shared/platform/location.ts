export type LocationService = object;
