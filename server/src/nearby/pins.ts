import type {AnswerOf, InputOf} from '@dailymenu/core/api/endpoints';
import type {Pin} from '@dailymenu/core/api/nearby';
import {RADIANS, type Position} from '@dailymenu/core/distance';
import {toEuros} from '@dailymenu/core/money';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import type {Day} from './day';
import type {Row} from './row';

type PinsEndpoint = 'GET /restaurants/nearby/pins';
type PinsQuery = InputOf<PinsEndpoint>['query'];

/** A pin needs a square of 64 pixels, and the world is 256 pixels wide at zoom 0. */
const SQUARES_AT_ZOOM_0 = 256 / 64;
const MERCATOR_MAX_LAT = 85.0511;

/** The menus of one square of the map; `x` and `y` are their mean position, in squares. */
interface Cluster extends Position {
    x: number;
    y: number;
    menus: Row[];
}

/** Web Mercator, from 0 to 1. */
function mapX(lon: number): number {
    return lon / 360 + 0.5;
}

function mapY(lat: number): number {
    const sine = Math.sin(Math.max(-MERCATOR_MAX_LAT, Math.min(MERCATOR_MAX_LAT, lat)) * RADIANS);
    return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

function isInView({lat, lon}: Position, {west, south, east, north}: PinsQuery): boolean {
    const inLongitude = west <= east ? west <= lon && lon <= east : west <= lon || lon <= east;
    return inLongitude && south <= lat && lat <= north;
}

/** Values by square of the map. */
class Squares<Value> {
    private readonly rows = new Map<number, Map<number, Value>>();

    get(x: number, y: number): Value | undefined {
        return this.rows.get(y | 0)?.get(x | 0);
    }

    set(x: number, y: number, value: Value): void {
        this.rows.set(y | 0, (this.rows.get(y | 0) ?? new Map<number, Value>()).set(x | 0, value));
    }
}

function groupBySquare(menus: Row[], scale: number): Cluster[] {
    const squares = new Squares<Row[]>();
    const groups: Row[][] = [];
    for (const menu of menus) {
        const x = mapX(menu.lon) * scale;
        const y = mapY(menu.lat) * scale;
        const group = squares.get(x, y);
        if (group) {
            group.push(menu);
        } else {
            const started = [menu];
            squares.set(x, y, started);
            groups.push(started);
        }
    }
    return groups.map(group => {
        const lat = group.reduce((sum, menu) => sum + menu.lat, 0) / group.length;
        const lon = group.reduce((sum, menu) => sum + menu.lon, 0) / group.length;
        return {lat, lon, x: mapX(lon) * scale, y: mapY(lat) * scale, menus: group};
    });
}

function overlapped(placed: Squares<Cluster>, {x, y}: Cluster): Cluster | undefined {
    for (let row = y - 1; row < y + 1.5; row++) {
        for (let column = x - 1; column < x + 1.5; column++) {
            const other = placed.get(column, row);
            if (other && Math.abs(other.x - x) < 1 && Math.abs(other.y - y) < 1) {
                return other;
            }
        }
    }
    return undefined;
}

/** Neighbouring squares can have their pins side by side: the larger takes the smaller in. */
function mergeOverlapping(clusters: Cluster[]): Cluster[] {
    const placed = new Squares<Cluster>();
    return clusters
        .sort((a, b) => b.menus.length - a.menus.length)
        .filter(cluster => {
            const other = overlapped(placed, cluster);
            if (other) {
                other.menus = other.menus.concat(cluster.menus);
            } else {
                placed.set(cluster.x, cluster.y, cluster);
            }
            return !other;
        });
}

/** That is 10 cm. A mean has a dozen more, which take long to write. */
function toSixDecimals(degrees: number): number {
    return Math.round(degrees * 1e6) / 1e6;
}

function toPin({lat, lon, menus}: Cluster, zoom: number): Pin {
    let [south, north, west, east, priceCents] = [Infinity, -Infinity, Infinity, -Infinity, Infinity];
    for (const menu of menus) {
        south = Math.min(south, menu.lat);
        north = Math.max(north, menu.lat);
        west = Math.min(west, menu.lon);
        east = Math.max(east, menu.lon);
        priceCents = Math.min(priceCents, menu.priceCents);
    }
    const span = Math.max(mapX(east) - mapX(west), mapY(south) - mapY(north)) * SQUARES_AT_ZOOM_0;
    const spreadAt = Math.max(zoom + 1, Math.ceil(-Math.log2(span)));
    const splits = spreadAt <= MAX_MAP_ZOOM;
    return {
        lat: toSixDecimals(lat),
        lon: toSixDecimals(lon),
        count: menus.length,
        price: toEuros(priceCents),
        restaurantIds: splits ? [] : menus.map(menu => menu.id),
        expansionZoom: splits ? spreadAt : null,
    };
}

/** Clusters for the one zoom asked for. supercluster would build every level first, at many times the cost. */
export function listPins(day: Day, query: PinsQuery): Buffer {
    const inView: Row[] = [];
    let total = 0;
    day.matchingMenus(query, menu => {
        total++;
        if (isInView(menu, query)) {
            inView.push(menu.keep());
        }
    });
    const clusters = mergeOverlapping(groupBySquare(inView, SQUARES_AT_ZOOM_0 * 2 ** query.zoom));
    const items = clusters.map(cluster => toPin(cluster, query.zoom));
    // Hundreds of objects would otherwise wait for the rest of their group of requests, and reach the old heap.
    return Buffer.from(JSON.stringify({date: day.date, total, items} satisfies AnswerOf<PinsEndpoint>));
}
