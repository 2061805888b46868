import {restaurantFields, type Restaurant, type RestaurantInput} from '@dailymenu/core/api/restaurants';
import {toE164} from '@dailymenu/core/phone';
import {SERVICES, type Weekday} from '@dailymenu/core/vocabulary';
import {asCode, unformatted} from '../../inputFiles/codes';
import {parseDecimal} from '../../inputFiles/decimal';
import {isGarbled} from '../../inputFiles/garbled';
import {isBlank, type Cells} from './columns';
import {atmospheresIn, cuisinesIn, hasTerrace, isYes} from './labels';
import {lunchBetween, lunchInOpeningHours, parseLunchHours, type LunchHours} from './lunchHours';

/** What a row gets where its file is silent. */
export interface Defaults {
    lunchHours: LunchHours;
    avgLunchMinutes: number;
    priceBand: number;
}

export interface Details {
    fields: Omit<RestaurantInput, 'name' | 'address' | 'lat' | 'lon'>;
    address: string | undefined;
    defaulted: Restaurant['defaulted'];
    /** The optional fields that the row filled in, and that made no sense. */
    dropped: string[];
}

const {shape} = restaurantFields;

/** Fixed-width exports pad with NUL. */
export const oneLine = (text: string): string => text.replace(/[\s\0]+/g, ' ').trim();

/** 1 to 4, or as many euro signs. */
export function parsePriceBand(typed: string): number | undefined {
    return shape.priceBand.safeParse(/^[€$]+$/.test(typed) ? typed.length : parseDecimal(typed)).data;
}

/** "45", "45 min", "1h15" or "0:45". */
export function parseMinutes(typed: string): number | undefined {
    const [, hours = 0, minutes = 0] = /^(?:(\d{1,2}) ?[h:] ?)?(\d+)?(?:[:.,]00?| ?m[inutes]*)?$/i.exec(typed) ?? [];
    return shape.avgLunchMinutes.safeParse(Number(hours) * 60 + Number(minutes)).data;
}

/** The first valid number of a cell. A spreadsheet may have taken it for a quantity: 142600000,00. */
function parsePhone(cell: string): string | undefined {
    const numbers = [cell.replace(/^'|(?<=^\d{9,})[.,]0+$/g, ''), ...cell.split(/[;,/]| ou /, 5)];
    for (const number of numbers) {
        const phone = toE164(number);
        if (phone) {
            return phone;
        }
    }
    return undefined;
}

function joinAddress({address, houseNumber, street, postcode, town}: Cells): string {
    const start =
        address.replace(/\s*\n\s*/g, ', ') ||
        (street && (/^\d/.test(street) ? street : `${unformatted(houseNumber)} ${street}`));
    const code = isBlank(postcode) ? '' : asCode(postcode);
    const isComplete = code ? start.includes(code) : start.endsWith(`, ${town}`) || /\d{5}/.test(start);
    return [start, isComplete ? '' : `${code} ${town}`].map(oneLine).filter(Boolean).join(', ');
}

/** Everything optional in a row. A bad value costs that field alone. */
export function readDetails(cells: Cells, lunchDays: Weekday[] | undefined, defaults: Defaults): Details {
    const dropped: string[] = [];
    function read<Value>(field: string, cell: string, parse: (cell: string) => Value | undefined): Value | undefined {
        if (isBlank(cell)) {
            return undefined;
        }
        const value = parse(cell);
        if (value === undefined || (Array.isArray(value) && value.length === 0)) {
            dropped.push(field);
        }
        return value;
    }
    const given = {
        priceBand: read('price band', cells.priceBand, parsePriceBand),
        avgLunchMinutes: read('lunch duration', cells.lunchMinutes, parseMinutes),
        lunchHours:
            read('lunch hours', cells.lunchOpen + cells.lunchClose, () =>
                lunchBetween(cells.lunchOpen, cells.lunchClose),
            ) ??
            read('lunch hours', cells.lunchHours, parseLunchHours) ??
            lunchInOpeningHours(cells.openingHours),
    };
    const address = joinAddress(cells);
    const atmospheres = new Set(read('atmosphere', cells.atmospheres, atmospheresIn));
    if (read('terrace', cells.terrace, hasTerrace)) {
        atmospheres.add('terrace');
    }
    return {
        fields: {
            phone: read('phone', cells.phone, parsePhone),
            cuisines: read('cuisine', cells.cuisines, cuisinesIn) ?? [],
            atmospheres: [...atmospheres],
            // A wheelchair's "limited" is no promise.
            services: SERVICES.filter(service => isYes(cells[service])),
            lunchDays: lunchDays?.length ? lunchDays : null,
            priceBand: given.priceBand ?? defaults.priceBand,
            avgLunchMinutes: given.avgLunchMinutes ?? defaults.avgLunchMinutes,
            ...(given.lunchHours ?? defaults.lunchHours),
        },
        address: isGarbled(address)
            ? read('address, which is garbled', address, () => undefined)
            : read('address', address, text => shape.address.safeParse(text).data),
        defaulted: (Object.keys(given) as Details['defaulted']).filter(field => given[field] === undefined),
        dropped,
    };
}
