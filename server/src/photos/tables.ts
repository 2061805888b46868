export const photoTables = [];
