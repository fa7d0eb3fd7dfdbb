export const phoneRideDevice = {};
