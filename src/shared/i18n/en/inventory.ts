export const inventory = {};

export const inventoryErrors = {};
