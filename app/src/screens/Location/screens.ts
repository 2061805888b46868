export const locationScreens = {};
