// What is counted over the whole circle. In a city that holds thousands of restaurants, so it reads columns, not rows.
import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import {radiusInMetres} from '@dailymenu/core/distance';
import {Matcher} from '@dailymenu/core/matching';
import type {BandRecords} from '../searchIndex/bandRecords';
import type {Day} from '../searchIndex/day';
import {dateBit, FACT, hashOf} from '../searchIndex/facts';
import {ownedBy} from '../searchIndex/row';
import type {SuggestionRequest} from './candidates';
import {mayBeRuledOut, ruledOutAt} from './history';
import {Neighbours} from './neighbours';

/** Of more menus than this, the nearest come first, and the rest are scored only for whoever reads that far. */
const NEAR_MENUS = 600;
const RING_M = 100;

interface Survey extends Pick<DiscoveryPage, 'total' | 'progress'> {
    neighbours: Neighbours;
    /** The distance within which the nearest candidates with a menu lie. */
    nearM: number;
}

function nearDistanceM(menusByRing: Int32Array, radiusM: number): number {
    let within = 0;
    const ring = menusByRing.findIndex(count => (within += count) >= NEAR_MENUS);
    return ring < 0 ? radiusM : Math.min(radiusM, (ring + 1) * RING_M);
}

export function survey(day: Day, {userId, history, search}: SuggestionRequest): Survey {
    const radiusM = radiusInMetres(search.radiusKm);
    const matcher = new Matcher(search.filters);
    const [isOwn, userHash, bit] = [ownedBy(userId), hashOf(userId), dateBit(day.date)];
    const menusByRing = new Int32Array(1 + Math.floor(radiusM / RING_M));
    const neighbours = new Neighbours();
    const progress = {places: 0, discovered: 0};
    let total = 0;

    function count(records: BandRecords, haveMenus: boolean): void {
        const failures = matcher.failing(records);
        const [idHashes, ownerHashes] = [records.facts(FACT.idHash), records.facts(FACT.ownerIdHash)];
        const [menuDates, closedDates] = [records.facts(FACT.menuDates), records.facts(FACT.closedDates)];
        for (let index = 0; index < records.length; index++) {
            const distanceM = records.distancesM[index] as number;
            const wasCounted = !haveMenus && ((menuDates[index] as number) & bit) !== 0;
            if (distanceM > radiusM || wasCounted || (ownerHashes[index] === userHash && isOwn(records.rowAt(index)))) {
                continue;
            }
            const ruledOut =
                mayBeRuledOut(idHashes[index] as number, history) && ruledOutAt(records.rowAt(index), history);
            if (!ruledOut || ruledOut.isDiscovered) {
                progress.places++;
                progress.discovered += ruledOut ? 1 : 0;
            }
            if (failures[index] === 0 && (haveMenus || ((closedDates[index] as number) & bit) === 0)) {
                total += ruledOut ? 0 : 1;
                if (haveMenus && (!ruledOut || ruledOut.isStillRanked)) {
                    (menusByRing[Math.floor(distanceM / RING_M)] as number)++;
                }
            }
        }
    }

    for (const records of day.menus.around(search)) {
        count(records, true);
        neighbours.add(records);
    }
    for (const records of day.restaurants.around(search)) {
        count(records, false);
    }
    return {total, progress, neighbours, nearM: nearDistanceM(menusByRing, radiusM)};
}
