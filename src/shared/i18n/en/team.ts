export const team = {};

export const teamErrors = {};
