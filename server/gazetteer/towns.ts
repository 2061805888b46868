import {distanceM, type Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {createRequire} from 'node:module';
import {groupBy} from '../src/places/grouping';
import {departmentOf, type Gazetteer, type Town} from '../src/places/towns';
import {geoNamesPlaces, recentGeoNamesPlaces} from './geoNames';

interface Commune {
    code: string;
    nom: string;
    type: 'commune-actuelle' | 'arrondissement-municipal' | 'commune-deleguee' | 'commune-associee';
    arrondissement?: string;
    commune?: string;
    chefLieu?: string;
    anciensCodes?: string[];
    codesPostaux?: string[];
    population?: number;
}

/** A populated place of GeoNames. */
interface Spot extends Position {
    names: string[];
    department: string;
    code?: string;
}

interface Entry {
    town: Omit<Town, keyof Position>;
    /** Its postcodes, then the larger and larger areas that it lies in. */
    areas: string[];
    spot?: Spot;
}

const STRAY_M = 32_000;

const require = createRequire(import.meta.url);
const official = <Item>(name: string): Item[] => require(`@etalab/decoupage-administratif/data/${name}.json`);

/** GeoNames lists overseas France as countries. */
const OVERSEAS: Record<string, string> = {
    GP: '971',
    MQ: '972',
    GF: '973',
    RE: '974',
    PM: '975',
    YT: '976',
    BL: '977',
    MF: '978',
    WF: '986',
    PF: '987',
    NC: '988',
};

const nameKey = (name: string): string => fold(name).replace(/^(le|la|les|l) /, '');

function spotsWithCodes(): Spot[] {
    return geoNamesPlaces(['FR', ...Object.keys(OVERSEAS)]).map(
        ({name, otherNames, country, department, code, lat, lon}) => ({
            names: [name, ...otherNames].map(nameKey),
            department: OVERSEAS[country] ?? department,
            code,
            lat,
            lon,
        }),
    );
}

/** Fewer places and no codes, but newer names, and the arrondissements ("Paris 02 Bourse"). */
function spotsWithoutCodes(): Spot[] {
    return recentGeoNamesPlaces().map(({name, department, lat, lon}) => ({
        names: [
            nameKey(
                name.replace(
                    /^(Paris|Lyon|Marseille) 0?(\d+)( .*)?$/,
                    (_, city, n) => `${city} ${n}${n === '1' ? 'er' : 'e'}`,
                ),
            ),
        ],
        department,
        lat,
        lon,
    }));
}

/** Some of GeoNames' codes are wrong, so a code counts only when a name bears it out. */
function spotFinder(): (town: Entry['town']) => Spot | undefined {
    const spots = [...spotsWithCodes(), ...spotsWithoutCodes()];
    const byCode = groupBy(spots, ({code}) => (code ? [code] : []));
    const byName = groupBy(spots, ({department, names}) => [`${department} ${names[0]}`]);
    return ({code, name, former}) => {
        const key = nameKey(name);
        const coded = [code, ...(former?.codes ?? [])].flatMap(each => byCode.get(each) ?? []);
        const known = [key, ...(former?.names ?? []).map(nameKey)];
        return (
            coded.find(({names}) => names[0] === key) ??
            coded.find(({names}) => names.includes(key)) ??
            byName.get(`${departmentOf(code)} ${key}`)?.[0] ??
            coded.find(({names: [own = '']}) =>
                known.some(each => ` ${each} `.includes(` ${own} `) || own.includes(each)),
            )
        );
    };
}

const locatedByArea = (entries: Entry[]): Map<string, Entry[]> =>
    groupBy(entries, ({spot, areas}) => (spot ? areas : []));

/** In mainland France, a position far from all of a village's neighbours is a namesake's, or a slip. */
function withoutStrays(entries: Entry[]): Entry[] {
    const locatedIn = locatedByArea(entries);
    return entries.map(entry => {
        const {town, areas, spot} = entry;
        const neighbours = areas
            .slice(0, town.postcodes.length + 1)
            .flatMap(area => locatedIn.get(area) ?? [])
            .flatMap(other => (other !== entry && other.spot) || []);
        const isStray =
            spot &&
            town.code < '97' &&
            new Set(neighbours).size > 2 &&
            neighbours.every(other => distanceM(spot, other) > STRAY_M);
        return isStray ? {town, areas} : entry;
    });
}

/** Joins the official list of communes, which has no positions, with the positions of GeoNames. */
function listTowns(): Town[] {
    const all = official<Commune>('communes');
    const merged = groupBy(all, ({chefLieu}) => (chefLieu ? [chefLieu] : []));
    const federations = official<{code: string; membres: {code: string}[]}>('epci');
    const federationOf = groupBy(federations, ({membres}) => membres.map(({code}) => code));
    const findSpot = spotFinder();
    const entries = all
        .filter(({chefLieu, codesPostaux}) => !chefLieu && codesPostaux)
        .map(({code, nom, codesPostaux = [], population = 0, commune, arrondissement, anciensCodes}) => {
            const names = (merged.get(code) ?? []).map(old => old.nom).filter(old => old !== nom);
            const town = {
                code,
                name: nom.replace(/ Arrondissement$/, ''),
                postcodes: codesPostaux,
                population,
                partOf: commune,
                former: anciensCodes || names.length > 0 ? {names, codes: anciensCodes ?? []} : undefined,
            };
            const areas = [
                ...codesPostaux.map(postcode => `postcode ${postcode}`),
                `federation ${federationOf.get(code)?.[0]?.code ?? code}`,
                `arrondissement ${arrondissement ?? code}`,
                `department ${departmentOf(code)}`,
            ];
            return {town, areas, spot: findSpot(town)};
        })
        .sort((a, b) => b.town.population - a.town.population);
    const checked = withoutStrays(entries);
    const locatedIn = locatedByArea(checked);
    return checked.flatMap(({town, areas, spot}) => {
        const neighbour = spot ? undefined : areas.map(area => locatedIn.get(area)?.[0]).find(Boolean);
        const position = spot ?? neighbour?.spot;
        return position ? {...town, lat: position.lat, lon: position.lon, locatedThrough: neighbour?.town.name} : [];
    });
}

export function buildGazetteer(): Gazetteer {
    const departments = official<{code: string; nom: string}>('departements').map(({code, nom}) => [code, nom]);
    return {towns: listTowns(), departments: Object.fromEntries(departments)};
}
