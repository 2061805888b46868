export const discoveryTables = [];
