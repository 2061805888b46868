export const passkeyTables = [];
