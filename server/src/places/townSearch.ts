import {onSphere, type Position} from '@dailymenu/core/distance';
import {Lexicon} from './lexicon';
import {isPostcode, type Reading} from './query';
import {TopScores} from './topScores';
import type {Fit, TownNames} from './townNames';
import {departmentOf, type Town} from './towns';
import type {TownIndex, TownTable} from './townTable';

export interface TownMatch {
    town: TownIndex;
    fit: Fit;
    score: number;
}

export interface TownSearchOptions {
    limit: number;
    near?: Position;
    /** Looks for misspelt names instead. */
    typos?: boolean;
    /** A flag for each town. */
    among?: Uint8Array;
}

// Scores count in powers of ten of the population: "aix" is Aix-en-Provence before it is a village called Aix.
export const FIT_COST: Record<Fit, number> = {whole: 0, words: 2.2, letters: 4.5, typo: 5};

export const topTowns = (size: number): TopScores<TownMatch> => new TopScores(size, ({town}) => town);

export interface PostcodeColumns {
    postcodes: string[];
    towns: TownIndex[];
}

/** A divided city leaves its postcodes to its arrondissements. */
export function postcodeColumns(towns: Town[]): PostcodeColumns {
    const divided = new Set(towns.map(({partOf}) => partOf));
    const sorted = towns
        .flatMap(({code, postcodes}, town) => (divided.has(code) ? [] : postcodes.map(postcode => ({postcode, town}))))
        .sort((a, b) => (a.postcode < b.postcode ? -1 : 1));
    return {postcodes: sorted.map(({postcode}) => postcode), towns: sorted.map(({town}) => town)};
}

/** Finds towns by name or postcode. */
export class TownSearch {
    private readonly postcodes: Lexicon;
    private readonly postcodeTowns: Uint32Array;

    constructor(
        private readonly table: TownTable,
        private readonly names: TownNames,
        {postcodes, towns}: PostcodeColumns,
    ) {
        this.postcodes = new Lexicon(postcodes);
        this.postcodeTowns = new Uint32Array(towns);
    }

    find({words, area}: Reading, {limit, near, typos, among}: TownSearchOptions): TownMatch[] {
        const best = topTowns(limit);
        const point = near && onSphere(near);
        const digits = words.length === 0 ? area : /^\d{2,4}$/.exec(words.join(' '))?.[0];
        let inArea: ((town: TownIndex) => boolean) | undefined;
        const consider = (town: TownIndex, fit: Fit, spellingCost: number): void => {
            if ((!among || among[town]) && (digits || !area || (inArea ??= this.areaTest(area))(town))) {
                const score = this.table.prominence(town, point) - (FIT_COST[fit] + spellingCost);
                if (score > best.scoreToBeat) {
                    best.offer({town, fit, score});
                }
            }
        };
        if (!digits) {
            this.names[typos ? 'resembling' : 'startingWith'](words, consider);
        } else if (!typos) {
            const fit = isPostcode(digits) ? 'whole' : 'letters';
            this.withPostcode(digits).forEach(town => consider(town, fit, 0));
        }
        return best.entries;
    }

    private withPostcode(start: string): Uint32Array {
        const {from, to} = this.postcodes.startingWith(start);
        return this.postcodeTowns.subarray(from, to);
    }

    private areaTest(area: string): (town: TownIndex) => boolean {
        const {table} = this;
        const coded = new Set(area.length > 2 ? this.withPostcode(area) : []);
        // A postcode that no town has, such as a business's cedex or "75000", still tells the département.
        if (isPostcode(area) && coded.size === 0) {
            this.withPostcode(departmentOf(area)).forEach(town => coded.add(town).add(table.cityOf(town)));
        }
        return town => coded.has(town) || (area.length <= 3 && departmentOf(table.codeOf(town)) === area);
    }
}
