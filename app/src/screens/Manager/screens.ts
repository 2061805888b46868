export const managerScreens = {};
