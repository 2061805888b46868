export const bookingTables = [];
