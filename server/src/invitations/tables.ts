export const invitationTables = [];
