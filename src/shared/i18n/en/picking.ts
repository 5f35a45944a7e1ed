export const picking = {};

export const pickingErrors = {};
