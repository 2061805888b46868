import {RADIANS, type Position} from '@dailymenu/core/distance';
import type {Row} from '../searchIndex/row';

/** A pin needs a square of 64 pixels, and the world is 256 pixels wide at zoom 0. */
const SQUARES_AT_ZOOM_0 = 256 / 64;
const MERCATOR_MAX_LAT = 85.0511;

/** Web Mercator, in squares at zoom 0. */
function mapX(lon: number): number {
    return (lon / 360 + 0.5) * SQUARES_AT_ZOOM_0;
}

function mapY(lat: number): number {
    const sine = Math.sin(Math.max(-MERCATOR_MAX_LAT, Math.min(MERCATOR_MAX_LAT, lat)) * RADIANS);
    return (0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)) * SQUARES_AT_ZOOM_0;
}

/** Sixteen bits each way tell apart the squares of one search. */
function keyOf(x: number, y: number): number {
    return (y << 16) | (x & 0xffff);
}

/** The menus that one pin stands for. */
export class Cluster {
    readonly rows: Row[] = [];
    lowestPriceCents = Infinity;
    /** The mean position of those in its own square. */
    lat = NaN;
    lon = NaN;
    /** The same on the map, in squares. */
    x = NaN;
    y = NaN;
    private left = Infinity;
    private right = -Infinity;
    private top = Infinity;
    private bottom = -Infinity;

    /** How many squares its menus stretch over. */
    get span(): number {
        return Math.max(this.right - this.left, this.bottom - this.top);
    }

    add(row: Row, priceCents: number, x: number, y: number): void {
        const {lat, lon} = row;
        const count = this.rows.push(row);
        const towards = (mean: number, value: number): number => (count > 1 ? mean + (value - mean) / count : value);
        this.lat = towards(this.lat, lat);
        this.lon = towards(this.lon, lon);
        this.x = towards(this.x, x);
        this.y = towards(this.y, y);
        this.cover(x, y, priceCents);
    }

    /** It stays where it is. */
    absorb(other: Cluster): void {
        other.rows.forEach(row => this.rows.push(row));
        this.cover(other.left, other.top, other.lowestPriceCents);
        this.cover(other.right, other.bottom, other.lowestPriceCents);
    }

    private cover(x: number, y: number, priceCents: number): void {
        this.left = Math.min(this.left, x);
        this.right = Math.max(this.right, x);
        this.top = Math.min(this.top, y);
        this.bottom = Math.max(this.bottom, y);
        this.lowestPriceCents = Math.min(this.lowestPriceCents, priceCents);
    }
}

function overlapped(placed: Map<number, Cluster>, {x, y}: Cluster): Cluster | undefined {
    for (let down = -1; down <= 1; down++) {
        for (let across = -1; across <= 1; across++) {
            const other = placed.get(keyOf((x | 0) + across, (y | 0) + down));
            if (other && Math.abs(other.x - x) < 1 && Math.abs(other.y - y) < 1) {
                return other;
            }
        }
    }
    return undefined;
}

/** Clusters for one zoom. supercluster would build every level first, at many times the cost. */
export class Clustering {
    private readonly bySquare = new Map<number, Cluster>();
    private readonly scale: number;

    constructor(zoom: number) {
        this.scale = 2 ** zoom;
    }

    add(row: Row, priceCents: number): void {
        const x = mapX(row.lon) * this.scale;
        const y = mapY(row.lat) * this.scale;
        let cluster = this.bySquare.get(keyOf(x, y));
        if (!cluster) {
            cluster = new Cluster();
            this.bySquare.set(keyOf(x, y), cluster);
        }
        cluster.add(row, priceCents, x, y);
    }

    /** Call it once, last. Neighbouring squares can have their pins side by side: the larger takes the smaller in. */
    finish(): Cluster[] {
        const placed = new Map<number, Cluster>();
        for (const cluster of [...this.bySquare.values()].sort((a, b) => b.rows.length - a.rows.length)) {
            const other = overlapped(placed, cluster);
            if (other) {
                other.absorb(cluster);
            } else {
                placed.set(keyOf(cluster.x, cluster.y), cluster);
            }
        }
        return [...placed.values()];
    }

    /** In place of `finish`: the nearest cluster within a square of a position, since menus that come and go move a pin. */
    finishAt({lat, lon}: Position): Cluster | undefined {
        const [x, y] = [mapX(lon) * this.scale, mapY(lat) * this.scale];
        const gapTo = (cluster: Cluster): number => Math.max(Math.abs(cluster.x - x), Math.abs(cluster.y - y));
        return this.finish()
            .filter(cluster => gapTo(cluster) < 1)
            .sort((a, b) => gapTo(a) - gapTo(b))[0];
    }
}
