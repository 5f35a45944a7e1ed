export const store = {};

export const storeErrors = {};
