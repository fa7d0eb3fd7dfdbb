export const simulatedLocation = {};
