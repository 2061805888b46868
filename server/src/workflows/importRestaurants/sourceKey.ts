import type {Position} from '@dailymenu/core/distance';
import {fold} from '@dailymenu/core/folding';
import {hash} from 'node:crypto';
import type {Cells} from './columns';

/** "node/123" from Overpass, or the end of an openstreetmap.org address. */
const LONG_ID = /(?:^|\/)(n|w|r)(?:ode|ay|elation)\/(\d{1,15})$/;
/** "n443376151" from QuickOSM or osmium. A short one, "r12", is more likely a spreadsheet's own numbering. */
const SHORT_ID = /^([nwra])(\d{5,15})$/;

export function osmKey({osmId, osmType, osmWayId}: Cells): string | undefined {
    const spellings = [osmId, `${osmType}/${osmId}`, `way/${osmWayId}`];
    const [, type, id] = spellings.map(each => LONG_ID.exec(each)).find(Boolean) ?? SHORT_ID.exec(osmId) ?? [];
    if (type === 'a') {
        // An osmium area's id is twice its way's, or twice its relation's plus one.
        return `osm:${Number(id) % 2 ? 'r' : 'w'}${Math.floor(Number(id) / 2)}`;
    }
    return type && `osm:${type}${id}`;
}

/** What a later import knows a row by: its OpenStreetMap object, or else its name and where the file placed it. */
export function sourceKeyOf(cells: Cells, place: Position | string): string {
    const where = typeof place === 'string' ? fold(place) : `${place.lat.toFixed(5)},${place.lon.toFixed(5)}`;
    return osmKey(cells) ?? `row:${hash('sha256', `${fold(cells.name)}|${where}`).slice(0, 32)}`;
}
