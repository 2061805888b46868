export const moderationTables = [];
