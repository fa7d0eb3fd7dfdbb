export type RideDeviceService = object;
