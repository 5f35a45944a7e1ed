export const accounts = {};

export const accountsErrors = {};
