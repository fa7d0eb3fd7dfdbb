export const browserRideDevice = {};
