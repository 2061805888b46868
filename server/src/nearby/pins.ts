import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {Pin} from '@dailymenu/core/api/nearby';
import type {Position} from '@dailymenu/core/distance';
import {toEuros} from '@dailymenu/core/money';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {Clustering, type Cluster} from './clusters';
import type {Day} from './day';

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

function toPin({lat, lon, slots, lowestPriceCents, span}: Cluster, zoom: number, {places}: Day): Pin {
    const spreadAt = zoom + Math.max(1, Math.ceil(-Math.log2(span)));
    const splits = spreadAt <= MAX_MAP_ZOOM;
    return {
        lat: toSixDecimals(lat),
        lon: toSixDecimals(lon),
        count: slots.length,
        price: toEuros(lowestPriceCents),
        restaurantIds: splits ? [] : slots.map(slot => places.slots.idOf(slot)),
        expansionZoom: splits ? spreadAt : null,
    };
}

export function listPins(day: Day, query: PinsQuery): Buffer {
    const clustering = new Clustering(query.zoom);
    let total = 0;
    day.matchingMenus(query, menu => {
        total++;
        if (isInView(menu, query)) {
            clustering.add(menu);
        }
    });
    const items = clustering.finish().map(cluster => toPin(cluster, query.zoom, day));
    // Hundreds of objects would otherwise wait for the rest of their group of requests, and reach the old heap.
    return Buffer.from(JSON.stringify({date: day.date, total, items} satisfies AnswerOf<PinsEndpoint>));
}
