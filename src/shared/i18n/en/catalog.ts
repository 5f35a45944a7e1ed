export const catalog = {};

export const catalogErrors = {};
