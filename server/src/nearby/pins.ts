import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {Pin} from '@dailymenu/core/api/nearby';
import type {Position} from '@dailymenu/core/distance';
import {toEuros} from '@dailymenu/core/money';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import type {Day} from '../searchIndex/day';
import {FACT} from '../searchIndex/facts';
import {Clustering, type Cluster} from './clusters';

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

export function listPins(day: Day, query: PinsQuery): Buffer {
    const clustering = new Clustering(query.zoom);
    const matches = day.matchingMenus(query);
    for (const row of matches) {
        if (isInView(row, query)) {
            clustering.add(row, row.get(FACT.priceCents));
        }
    }
    const items = clustering.finish().map(cluster => toPin(cluster, query.zoom));
    // Written out here, to spare checking hundreds of pins against the schema.
    return Buffer.from(JSON.stringify({date: day.date, total: matches.length, items} satisfies AnswerOf<PinsEndpoint>));
}
