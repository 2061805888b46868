export const notificationTables = [];
