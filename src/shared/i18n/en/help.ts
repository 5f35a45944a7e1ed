export const help = {};

export const helpErrors = {};
