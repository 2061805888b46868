import type {Place} from '@dailymenu/core/api/places';
import {metresBetween, onSphere, type Position, type SpherePoint} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {groupBy} from './grouping';
import {nearBonus, OVERSEAS_COST, populationScore} from './prominence';
import {departmentOf, isOverseas, type Town} from './towns';

/** A town's place in the gazetteer, where the largest come first. */
export type TownIndex = number;

const COLUMN = {size: 0, x: 1, y: 2, z: 3, lat: 4, lon: 5};
const COLUMNS = 6;

export interface TownColumns {
    codes: string[];
    names: string[];
    /** Each town's, with a space between them. */
    postcodes: string[];
    populations: number[];
    lats: number[];
    lons: number[];
    /** Empty for a town with a position of its own. */
    locatedThrough: string[];
    namesakes: TownIndex[];
    cities: [part: TownIndex, city: TownIndex][];
}

export function townColumns(towns: Town[]): TownColumns {
    const codes = towns.map(({code}) => code);
    const byName = groupBy(towns.entries(), ([, {name}]) => [fold(name)]);
    return {
        codes,
        names: towns.map(({name}) => name),
        postcodes: towns.map(({postcodes}) => postcodes.join(' ')),
        populations: towns.map(({population}) => population),
        lats: towns.map(({lat}) => lat),
        lons: towns.map(({lon}) => lon),
        locatedThrough: towns.map(({locatedThrough = ''}) => locatedThrough),
        namesakes: [...byName.values()].flatMap(group => (group.length > 1 ? group.map(([index]) => index) : [])),
        cities: towns.flatMap(({partOf}, part) => (partOf ? [[part, codes.indexOf(partOf)]] : [])),
    };
}

/** What a server keeps of the towns. In columns, they take a third of the memory, and are quicker to rank. */
export class TownTable {
    readonly codes: string[];
    private readonly names: string[];
    private readonly postcodes: string[];
    private readonly locatedThrough: string[];
    private readonly figures: Float64Array;
    private readonly namesakes: Set<TownIndex>;
    private readonly cities: Map<TownIndex, TownIndex>;
    private readonly parts: Map<TownIndex, TownIndex[]>;

    constructor({codes, names, postcodes, populations, lats, lons, locatedThrough, namesakes, cities}: TownColumns) {
        this.codes = codes;
        this.names = names;
        this.postcodes = postcodes;
        this.locatedThrough = locatedThrough;
        this.namesakes = new Set(namesakes);
        this.cities = new Map(cities);
        this.parts = groupBy(this.cities.keys(), part => [this.cityOf(part)]);
        this.figures = new Float64Array(COLUMNS * codes.length);
        populations.forEach((population, town) => {
            this.figures[COLUMNS * town + COLUMN.size] = populationScore(population);
            this.setPosition(town, {lat: lats[town], lon: lons[town]} as Position);
        });
    }

    codeOf(town: TownIndex): string {
        return this.codes[town] as string;
    }

    nameOf(town: TownIndex): string {
        return this.names[town] as string;
    }

    positionOf(town: TownIndex): Position {
        return {lat: this.figure(town, COLUMN.lat), lon: this.figure(town, COLUMN.lon)};
    }

    /** The commune that an arrondissement is part of; any other town is its own. */
    cityOf(town: TownIndex): TownIndex {
        return this.cities.get(town) ?? town;
    }

    partsOf(town: TownIndex): TownIndex[] {
        return this.parts.get(town) ?? [];
    }

    borrowsPosition(town: TownIndex): boolean {
        return this.locatedThrough[town] !== '';
    }

    /** Gives a village a position of its own. */
    place(town: TownIndex, position: Position): void {
        this.locatedThrough[town] = '';
        this.setPosition(town, position);
    }

    metresFrom(town: TownIndex, point: SpherePoint): number {
        const own = {x: this.figure(town, COLUMN.x), y: this.figure(town, COLUMN.y), z: this.figure(town, COLUMN.z)};
        return metresBetween(point, own);
    }

    prominence(town: TownIndex, near?: SpherePoint): number {
        const bonus = near
            ? nearBonus(this.metresFrom(town, near))
            : isOverseas(this.codeOf(town))
              ? -OVERSEAS_COST
              : 0;
        return this.figure(town, COLUMN.size) + bonus;
    }

    present(town: TownIndex, typedPostcode?: string): Place {
        const name = this.nameOf(town);
        const postcodes = (this.postcodes[town] as string).split(' ');
        const {lat, lon} = this.positionOf(town);
        return {
            label: this.namesakes.has(town) ? `${name} (${departmentOf(this.codeOf(town))})` : name,
            kind: 'town',
            city: this.nameOf(this.cityOf(town)),
            postcode: postcodes.find(postcode => postcode === typedPostcode) || postcodes[0] || null,
            lat,
            lon,
            locatedThrough: this.locatedThrough[town] || undefined,
        };
    }

    private figure(town: TownIndex, column: number): number {
        return this.figures[COLUMNS * town + column] as number;
    }

    private setPosition(town: TownIndex, position: Position): void {
        const {x, y, z} = onSphere(position);
        this.figures.set([x, y, z, position.lat, position.lon], COLUMNS * town + COLUMN.x);
    }
}
