import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {Bounds, Pin} from '@dailymenu/core/api/nearby';
import type {Position} from '@dailymenu/core/distance';
import {toEuros} from '@dailymenu/core/money';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {listAnswer} from '../searchIndex/answers';
import type {Day} from '../searchIndex/day';
import {comparedPriceCents, type Row} from '../searchIndex/row';
import {Clustering, type Cluster} from './clusters';
import {PagePicker, type RankOf} from './pagePicker';

type PinsEndpoint = 'GET /restaurants/nearby/pins';
type PinsQuery = InputOf<PinsEndpoint>['query'];

function isInView({lat, lon}: Position, {west, south, east, north}: PinsQuery): boolean {
    const inLongitude = west <= east ? west <= lon && lon <= east : west <= lon || lon <= east;
    return inLongitude && south <= lat && lat <= north;
}

/** That is 10 cm. A mean has a dozen more, which take long to write. */
function toSixDecimals(degrees: number): number {
    return Math.round(degrees * 1e6) / 1e6;
}

function toPin({lat, lon, rows, lowestPriceCents, span}: Cluster, zoom: number): Pin {
    const spreadAt = zoom + Math.max(1, Math.ceil(-Math.log2(span)));
    const splits = spreadAt <= MAX_MAP_ZOOM;
    return {
        lat: toSixDecimals(lat),
        lon: toSixDecimals(lon),
        count: rows.length,
        price: toEuros(lowestPriceCents),
        restaurantIds: splits ? [] : rows.map(({restaurant}) => restaurant.id),
        expansionZoom: splits ? spreadAt : null,
    };
}

/** Longitudes are taken from the centre's, so that bounds can cross the antimeridian. */
function boundsOf(rows: Row[], centre: Position): Bounds | null {
    const [first] = rows;
    if (!first) {
        return null;
    }
    const eastOfCentre = ({lon}: Row): number => (lon - centre.lon + 540) % 360;
    const bounds = {west: first, east: first, south: first.lat, north: first.lat};
    for (const row of rows) {
        bounds.west = eastOfCentre(row) < eastOfCentre(bounds.west) ? row : bounds.west;
        bounds.east = eastOfCentre(row) > eastOfCentre(bounds.east) ? row : bounds.east;
        bounds.south = Math.min(bounds.south, row.lat);
        bounds.north = Math.max(bounds.north, row.lat);
    }
    return {...bounds, west: bounds.west.lon, east: bounds.east.lon};
}

function clusterInView(matches: Row[], query: PinsQuery): Clustering {
    const clustering = new Clustering(query.zoom);
    for (const row of matches) {
        if (isInView(row, query)) {
            clustering.add(row, comparedPriceCents(row, query.filters));
        }
    }
    return clustering;
}

export function listPins(day: Day, query: PinsQuery): Buffer {
    const {search, correctedText} = day.correct(query);
    const matches = day.matchingMenus(search);
    const answer: AnswerOf<PinsEndpoint> = {
        date: day.date,
        correctedText,
        total: matches.length,
        bounds: boundsOf(matches, search),
        items: clusterInView(matches, search)
            .finish()
            .map(cluster => toPin(cluster, search.zoom)),
    };
    // Written out here, to spare checking hundreds of pins against the schema.
    return Buffer.from(JSON.stringify(answer));
}

export function listPinMenus(day: Day, query: InputOf<`${PinsEndpoint}/menus`>['query'], rankOf: RankOf): Buffer {
    const {date} = day;
    const picker = new PagePicker(date, query, rankOf);
    const {search, correctedText} = day.correct(query);
    const cluster = clusterInView(day.matchingMenus(search), search).finishAt({lat: query.pinLat, lon: query.pinLon});
    cluster?.rows.forEach(row => picker.add(row));
    const {rows, nextCursor} = picker.page();
    return listAnswer({date, correctedText, total: cluster?.rows.length ?? 0, nextCursor}, rows);
}
