import type {Place} from '@dailymenu/core/api/places';
import {distanceM, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {bisect} from './bisect';
import {groupBy} from './grouping';
import {isPostcode, type Reading} from './query';
import {TownNames, type Fit, type Spelling} from './townNames';
import {departmentOf, type Town} from './towns';

export interface TownMatch {
    town: Town;
    fit: Fit;
    score: number;
}

export interface TownWish {
    limit: number;
    near?: Position;
    /** Looks for misspelt names instead. */
    typos?: boolean;
    among?: ReadonlySet<Town>;
}

// Scores count in powers of ten of the population: "aix" is Aix-en-Provence before it is a village called Aix.
const FIT_COST: Record<Fit, number> = {whole: 0, words: 2.2, letters: 4.5, typo: 5};
const NEAR_BONUS = 3.5;
const HALF_BONUS_M = 25_000;

const sizeOf = (town: Town): number => Math.log10(town.population + 10);

export function prominence(town: Town, near?: Position): number {
    return sizeOf(town) + (near ? NEAR_BONUS / (1 + distanceM(near, town) / HALF_BONUS_M) : 0);
}

/** Keeps each town once, with its best score, best first. */
export function keepBest(best: TownMatch[], match: TownMatch, limit: number): void {
    const earlier = best.findIndex(({town}) => town === match.town);
    const place = bisect(best, ({score}) => score >= match.score);
    if (earlier < 0 || earlier >= place) {
        best.splice(earlier < 0 ? limit - 1 : earlier, place < limit ? 1 : 0);
        best.splice(place, 0, match);
        best.splice(limit);
    }
}

/** Finds towns by name or postcode. */
export class TownSearch {
    readonly byCode: ReadonlyMap<string, Town>;
    private readonly parts: Map<string, Town[]>;
    private readonly names: TownNames;
    private readonly postcodes: [string, Town[]][];
    private readonly namesakes: Set<Town>;

    constructor(towns: Town[]) {
        this.byCode = new Map(towns.map(town => [town.code, town]));
        this.parts = groupBy(towns, ({partOf}) => (partOf ? [partOf] : []));
        this.names = new TownNames(towns);
        this.postcodes = [...groupBy(towns, town => this.ownPostcodes(town))].sort(([a], [b]) => (a < b ? -1 : 1));
        const byName = groupBy(towns, ({name}) => [fold(name)]);
        this.namesakes = new Set([...byName.values()].filter(group => group.length > 1).flat());
    }

    find({words, area}: Reading, {limit, near, typos, among}: TownWish): TownMatch[] {
        const best: TownMatch[] = [];
        const consider = (town: Town, fit: Fit, remove: number): void => {
            const cost = FIT_COST[fit] + remove;
            const canRank = sizeOf(town) + (near ? NEAR_BONUS : 0) - cost > (best[limit - 1]?.score ?? -Infinity);
            if (canRank && (!among || among.has(town))) {
                keepBest(best, {town, fit, score: prominence(town, near) - cost}, limit);
            }
        };
        const digits = words.length === 0 ? area : /^\d{2,4}$/.exec(words.join(' '))?.[0];
        if (!digits) {
            const inArea = this.areaTest(area);
            this.names[typos ? 'resembling' : 'startingWith'](words, ({town}: Spelling, fit, remove) => {
                if (inArea(town)) {
                    consider(town, fit, remove);
                }
            });
        } else if (!typos) {
            this.withPostcode(digits).forEach(town => consider(town, isPostcode(digits) ? 'whole' : 'letters', 0));
        }
        return best;
    }

    /** The town, and its arrondissements. */
    withParts(town: Town): Town[] {
        return [town, ...(this.parts.get(town.code) ?? [])];
    }

    cityOf(town: Town): Town {
        return this.byCode.get(town.partOf ?? '') ?? town;
    }

    present(town: Town, typedPostcode?: string): Place {
        const {name, code, postcodes, lat, lon, locatedThrough} = town;
        return {
            label: this.namesakes.has(town) ? `${name} (${departmentOf(code)})` : name,
            kind: 'town',
            city: this.cityOf(town).name,
            postcode: postcodes.find(postcode => postcode === typedPostcode) ?? postcodes[0] ?? null,
            lat,
            lon,
            locatedThrough,
        };
    }

    /** A divided city leaves its postcodes to its arrondissements. */
    private ownPostcodes(town: Town): string[] {
        return this.parts.has(town.code) ? [] : town.postcodes;
    }

    private withPostcode(start: string): Town[] {
        const from = bisect(this.postcodes, ([postcode]) => postcode < start);
        const to = bisect(this.postcodes, ([postcode]) => postcode < start || postcode.startsWith(start));
        return this.postcodes.slice(from, to).flatMap(([, towns]) => towns);
    }

    private areaTest(area?: string): (town: Town) => boolean {
        if (!area) {
            return () => true;
        }
        // A postcode that no town has, such as a business's cedex or "75000", still tells the département.
        if (isPostcode(area) && this.withPostcode(area).length === 0) {
            return town => town.postcodes.some(postcode => departmentOf(postcode) === departmentOf(area));
        }
        return town =>
            departmentOf(town.code) === area ||
            (area.length > 2 && this.ownPostcodes(town).some(postcode => postcode.startsWith(area)));
    }
}
