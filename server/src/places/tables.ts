export const placeTables = [];
