import type {Position} from '@dailymenu/core/distance';
import {bisect} from '../bisect';
import {locatedTowns, type Town} from './towns';

/** Indexes the towns, and gives the function that finds the one closest to a position. */
export function closestTownFinder(towns: Town[] = locatedTowns()): (position: Position) => Town {
    const southToNorth = towns.toSorted((a, b) => a.lat - b.lat);
    return ({lat, lon}) => {
        const eastScale = Math.cos((lat * Math.PI) / 180);
        const start = bisect(southToNorth, town => town.lat < lat);
        let closest = southToNorth[0] as Town;
        let leastSquare = Infinity;
        for (const step of [1, -1]) {
            for (let index = step > 0 ? start : start - 1; ; index += step) {
                const town = southToNorth[index];
                if (!town || (town.lat - lat) ** 2 >= leastSquare) {
                    break;
                }
                const square = (town.lat - lat) ** 2 + ((town.lon - lon) * eastScale) ** 2;
                if (square < leastSquare) {
                    leastSquare = square;
                    closest = town;
                }
            }
        }
        return closest;
    };
}
