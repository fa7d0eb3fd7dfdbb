export const storeBilling = {};
