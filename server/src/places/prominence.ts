// A place's prominence is the power of ten of its population, and these count in the same unit.
const NEAR_BONUS = 3.5;
const HALF_BONUS_M = 25_000;

/** What a place overseas loses when nothing says where the search comes from. */
export const OVERSEAS_COST = 1.5;

export function populationScore(population: number): number {
    return Math.log10(population + 10);
}

export function nearBonus(metres: number): number {
    return NEAR_BONUS / (1 + metres / HALF_BONUS_M);
}
