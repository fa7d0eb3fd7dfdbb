export const riding = {};
