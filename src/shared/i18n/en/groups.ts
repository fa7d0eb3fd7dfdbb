export const groups = {};

export const groupsErrors = {};
