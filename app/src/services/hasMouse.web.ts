export const HAS_MOUSE = matchMedia('(any-pointer: fine)').matches;
