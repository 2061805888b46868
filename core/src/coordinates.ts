import type {Position} from './distance';

/** Fewer decimals than this place a restaurant no better than to a kilometre. */
const DECIMAL = String.raw`[-+]?\d{1,3}[.,]\d{3,}`;
const IN_LINK = String.raw`(-?\d{1,3}\.\d{3,})`;

/** A link's own pin comes before the centre of its view. */
const LINK_FORMS = [
    `!3d${IN_LINK}!4d${IN_LINK}`,
    `mlat=${IN_LINK}&mlon=${IN_LINK}`,
    `[?&](?:q|query|coordinate|destination)=${IN_LINK}(?:,|%2C)(?:\\+|%20)?${IN_LINK}`,
    `(?:[?&]ll=|geo:|@|/(?:search|place)/)${IN_LINK}(?:,|%2C)(?:\\+|%20)?${IN_LINK}`,
    `#map=\\d+/${IN_LINK}/${IN_LINK}`,
].map(form => new RegExp(form, 'i'));

const SEXAGESIMAL = String.raw`(\d{1,3})\s*°\s*(\d{1,2}(?:[.,]\d+)?)\s*['′’]\s*(?:(\d{1,2}(?:[.,]\d+)?)\s*["″”'’]{1,2})?`;
const angle = (sides: string): string => String.raw`(?:(${DECIMAL})\s*°?|${SEXAGESIMAL})\s*(?:([${sides}])[a-z]*)?`;
/** "O" is ouest. */
const TYPED = new RegExp(String.raw`^\(?\s*${angle('NS')}(?:\s*[,;/]\s*|\s+)${angle('EWO')}\s*\)?$`, 'i');

const toNumber = (text = '0'): number => Number(text.replace(',', '.'));

function toDegrees([decimal, degrees, minutes, seconds, side]: (string | undefined)[]): number {
    const size = toNumber(decimal ?? degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
    return /[SWO]/i.test(side ?? '') ? -Math.abs(size) : size;
}

function read(text: string): Position | undefined {
    const link = LINK_FORMS.map(form => form.exec(text)).find(Boolean);
    if (link) {
        return {lat: Number(link[1]), lon: Number(link[2])};
    }
    const typed = TYPED.exec(text)?.slice(1);
    return typed && {lat: toDegrees(typed.slice(0, 5)), lon: toDegrees(typed.slice(5))};
}

const inMainlandFrance = ({lat, lon}: Position): boolean => lat > 41 && lat < 51.5 && lon > -5.5 && lon < 10;

/** Reads a position as map apps give it: decimal degrees, degrees and minutes, or a full link. */
export function parseCoordinates(pasted: string): Position | undefined {
    const position = read(pasted.trim().replace(/−/g, '-'));
    if (!position || Math.abs(position.lat) > 90 || Math.abs(position.lon) > 180) {
        return undefined;
    }
    // Géoportail and GeoJSON put the longitude first, which read the other way round is off Somalia.
    const swapped = {lat: position.lon, lon: position.lat};
    return inMainlandFrance(swapped) ? swapped : position;
}

/** To about a metre, in the form that every map app takes. */
export function formatCoordinates({lat, lon}: Position): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
