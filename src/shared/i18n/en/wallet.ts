export const wallet = {};

export const walletErrors = {};
