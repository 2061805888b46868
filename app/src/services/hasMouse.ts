export const HAS_MOUSE: boolean = false;
