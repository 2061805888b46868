export const bookingsScreens = {};
