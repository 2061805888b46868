export const SERVER_URL = location.origin;
