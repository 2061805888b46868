import type {Place} from '@dailymenu/core/api/places';
import {metresBetween, onSphere, type Position, type SpherePoint} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {groupBy} from './grouping';
import {Lexicon} from './lexicon';
import {Podium} from './podium';
import {isPostcode, type Reading} from './query';
import {TownNames, type Fit} from './townNames';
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
    /** A flag for each town, by its index. */
    among?: Uint8Array;
}

// Scores count in powers of ten of the population: "aix" is Aix-en-Provence before it is a village called Aix.
const FIT_COST: Record<Fit, number> = {whole: 0, words: 2.2, letters: 4.5, typo: 5};
const NEAR_BONUS = 3.5;
const HALF_BONUS_M = 25_000;

export const townPodium = (places: number): Podium<TownMatch> => new Podium(places, ({town}) => town);

/** Finds towns by name or postcode. */
export class TownSearch {
    /** Each town's size and its point on the sphere: all that ranking reads, close together. */
    private readonly figures: Float64Array;
    private readonly parts: Map<string, Town[]>;
    private readonly dividedCities: Town[];
    private readonly names: TownNames;
    private readonly postcodes: {lexicon: Lexicon; towns: Town[]};
    private readonly namesakes: Set<Town>;

    constructor(readonly all: Town[]) {
        this.figures = new Float64Array(4 * all.length);
        all.forEach(town => this.measure(town));
        this.parts = groupBy(all, ({partOf}) => (partOf ? [partOf] : []));
        this.names = new TownNames(all);
        this.dividedCities = all.filter(({code}) => this.parts.has(code));
        const coded = all
            .flatMap(town => this.ownPostcodes(town).map(postcode => ({postcode, town})))
            .sort((a, b) => (a.postcode < b.postcode ? -1 : 1));
        this.postcodes = {lexicon: new Lexicon(coded.map(each => each.postcode)), towns: coded.map(each => each.town)};
        const byName = groupBy(all, ({name}) => [fold(name)]);
        this.namesakes = new Set([...byName.values()].filter(group => group.length > 1).flat());
    }

    find({words, area}: Reading, {limit, near, typos, among}: TownWish): TownMatch[] {
        const best = townPodium(limit);
        const point = near && onSphere(near);
        const digits = words.length === 0 ? area : /^\d{2,4}$/.exec(words.join(' '))?.[0];
        const inArea = this.areaTest(digits ? undefined : area);
        const consider = (index: number, fit: Fit, remove: number): void => {
            if (!among || among[index]) {
                const score = this.prominence(index, point) - (FIT_COST[fit] + remove);
                if (score > best.scoreToBeat && inArea(this.all[index] as Town)) {
                    best.offer({town: this.all[index] as Town, fit, score});
                }
            }
        };
        if (!digits) {
            this.names[typos ? 'resembling' : 'startingWith'](words, consider);
        } else if (!typos) {
            const fit = isPostcode(digits) ? 'whole' : 'letters';
            this.withPostcode(digits).forEach(town => consider(town.index, fit, 0));
        }
        return best.entries;
    }

    /** Gives a village a position of its own. */
    place(town: Town, {lat, lon}: Position): void {
        this.measure(Object.assign(town, {lat, lon, locatedThrough: undefined}));
    }

    prominence(index: number, near?: SpherePoint): number {
        const {figures} = this;
        const at = 4 * index;
        const size = figures[at] as number;
        if (!near) {
            return size;
        }
        const point = {x: figures[at + 1], y: figures[at + 2], z: figures[at + 3]} as SpherePoint;
        return size + NEAR_BONUS / (1 + metresBetween(near, point) / HALF_BONUS_M);
    }

    /** The town, and its arrondissements. */
    withParts(town: Town): Town[] {
        return [town, ...(this.parts.get(town.code) ?? [])];
    }

    cityOf(town: Town): Town {
        return (town.partOf && this.dividedCities.find(({code}) => code === town.partOf)) || town;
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

    private measure(town: Town): void {
        const {x, y, z} = onSphere(town);
        this.figures.set([Math.log10(town.population + 10), x, y, z], 4 * town.index);
    }

    /** A divided city leaves its postcodes to its arrondissements. */
    private ownPostcodes(town: Town): string[] {
        return this.parts.has(town.code) ? [] : town.postcodes;
    }

    private withPostcode(start: string): Town[] {
        const {from, to} = this.postcodes.lexicon.startingWith(start);
        return this.postcodes.towns.slice(from, to);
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
