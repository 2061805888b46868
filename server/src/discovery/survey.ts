import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import {failingGroups, type PreparedFilter} from '@dailymenu/core/matching';
import type {Day} from '../nearby/day';
import type {Circle} from '../nearby/grid';
import type {Row} from '../nearby/row';
import {RowList} from '../nearby/rowList';
import type {Scan} from '../nearby/scan';
import {STANDING, standingOf, type History} from './history';
import {ownedBy} from './traits';

export const PODIUM_SIZE = 3;

/** Who asks, where, and for what. */
export interface Seeker {
    userId: string;
    history: History;
    circle: Circle;
    filter: PreparedFilter;
}

/** The candidates with a menu, or those without. The first come first, so few pages reach the others. */
export interface Tier {
    haveMenus: boolean;
    candidates: RowList;
    /** The mean over them. */
    usualOpenings: number;
}

/** One tier, and what holds for both. */
interface Survey extends Tier, Pick<DiscoveryPage, 'total' | 'progress'> {
    /** The candidates with the most likes, first to last. */
    podium: Row[];
    /** The one menu in the radius that has more likes than any other. */
    mostLiked: Row | undefined;
}

function byLikes(a: Row, b: Row): number {
    return b.likeCount - a.likeCount || a.ticket - b.ticket;
}

/** The best-liked few of those that it is offered, first to last. */
class Podium {
    rows: Row[] = [];
    /** With fewer likes, a place cannot get on. */
    leastLikes = 1;

    offer(place: Scan): void {
        const last = this.rows[PODIUM_SIZE - 1];
        if (!last || byLikes(place, last) < 0) {
            this.rows = [...this.rows, place.keep()].sort(byLikes).slice(0, PODIUM_SIZE);
            this.leastLikes = this.rows[PODIUM_SIZE - 1]?.likeCount ?? 1;
        }
    }
}

/** Who is in "New for you". Restaurants and menus that came after `asOfMs` wait. */
export function survey(
    day: Day,
    {userId, history, circle, filter}: Seeker,
    {haveMenus}: Pick<Tier, 'haveMenus'>,
    asOfMs = Infinity,
): Survey {
    const candidates = new RowList();
    const isOwn = ownedBy(userId, day);
    const someCameLate = day.latestMs > asOfMs;
    const podium = new Podium();
    const leaders = new Podium();
    let places = 0;
    let discovered = 0;
    let total = 0;
    let openings = 0;

    const {menus} = day;
    for (const layer of [menus, day.places.layer]) {
        const hasMenu = layer === menus;
        for (const place = layer.within(circle); place.next();) {
            const {slot, likeCount} = place;
            if (!hasMenu && menus.has(slot)) {
                continue;
            }
            if (likeCount >= leaders.leastLikes) {
                leaders.offer(place);
            }
            if (isOwn(place)) {
                continue;
            }
            const standing = standingOf(place, history);
            if (standing === 0 || standing & STANDING.discovered) {
                places += 1;
                discovered += +(standing !== 0);
            }
            const cameLate = someCameLate && place.createdAtMs > asOfMs;
            if (cameLate || standing & STANDING.unranked) {
                continue;
            }
            // Asked last each time: a branch on it would be mispredicted half the time.
            const matches = +(failingGroups(place, place.distanceM, filter) === 0);
            const hadMenu = hasMenu && !(someCameLate && place.publishedAtMs > asOfMs);
            total += standing === 0 ? matches : 0;
            if (hadMenu === haveMenus && matches) {
                place.keepIn(candidates);
                openings += place.openingsBefore(day.number);
            }
            if (likeCount >= podium.leastLikes && matches) {
                podium.offer(place);
            }
        }
    }

    const [first, second] = leaders.rows;
    return {
        haveMenus,
        candidates,
        total,
        progress: {places, discovered},
        usualOpenings: openings / Math.max(1, candidates.length),
        podium: podium.rows,
        mostLiked: first?.likeCount === second?.likeCount ? undefined : first,
    };
}
