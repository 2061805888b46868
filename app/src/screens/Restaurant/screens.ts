export const restaurantScreens = {};
