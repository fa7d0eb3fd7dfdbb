export const phoneLocation = {};
