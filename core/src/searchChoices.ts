export const RADIUS_CHOICES_KM = [0.5, 1, 2, 3, 5, 10] as const;
export const BUDGET_CHOICES_EUROS = [10, 12, 15, 18, 20, 25, 30] as const;
export const MENU_MATCH_CARDS = 5;
export const MAX_MAP_ZOOM = 20;
