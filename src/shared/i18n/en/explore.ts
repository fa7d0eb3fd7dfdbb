export const explore = {};

export const exploreErrors = {};
