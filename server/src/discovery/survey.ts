import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import {failingGroups, type PreparedFilter} from '@dailymenu/core/matching';
import type {Day} from '../nearby/day';
import type {Circle} from '../nearby/grid';
import type {Row} from '../nearby/row';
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

/** Places with a menu come first, so few pages reach the others. */
export const TIERS = ['withMenu', 'withoutMenu'] as const;
type Tier = (typeof TIERS)[number];

interface Survey extends Pick<DiscoveryPage, 'total' | 'progress'> {
    /** Those of the tier that was asked for. */
    candidates: Row[];
    /** The mean over the candidates of both tiers. */
    usualOpenings: number;
    /** The candidates with the most likes, first to last. */
    podium: Row[];
    /** The one menu in the radius that has more likes than any other. */
    mostLiked: Row | undefined;
}

function byLikes(a: Row, b: Row): number {
    return b.likeCount - a.likeCount || a.ticket - b.ticket;
}

function withContender(leaders: Row[], place: Scan): Row[] {
    const last = leaders[PODIUM_SIZE - 1];
    const leads = place.likeCount > 0 && (!last || byLikes(place, last) < 0);
    return leads ? [...leaders, place.keep()].sort(byLikes).slice(0, PODIUM_SIZE) : leaders;
}

/** Who is in "New for you". Restaurants and menus that came after `asOfMs` wait. */
export function survey(day: Day, {userId, history, circle, filter}: Seeker, tier: Tier, asOfMs = Infinity): Survey {
    const candidates: Row[] = [];
    const progress = {places: 0, discovered: 0};
    const isOwn = ownedBy(userId, day);
    let total = 0;
    let ranked = 0;
    let openings = 0;
    let podium: Row[] = [];
    let leaders: Row[] = [];

    for (const layer of [day.menus, day.places.layer]) {
        const hasMenu = layer === day.menus;
        for (const place = layer.within(circle); place.next();) {
            if (hasMenu) {
                leaders = withContender(leaders, place);
            } else if (day.menus.has(place.slot)) {
                continue;
            }
            if (isOwn(place)) {
                continue;
            }
            const standing = standingOf(place, history);
            if (standing === 0 || standing & STANDING.discovered) {
                progress.places += 1;
                progress.discovered += Number(standing !== 0);
            }
            const cameLate = place.createdAtMs > asOfMs;
            if (cameLate || standing & STANDING.unranked || failingGroups(place, place.distanceM, filter) !== 0) {
                continue;
            }
            if (tier === (hasMenu && place.publishedAtMs <= asOfMs ? 'withMenu' : 'withoutMenu')) {
                candidates.push(place.keep());
            }
            ranked += 1;
            total += Number(standing === 0);
            openings += place.openingsBefore(day.number);
            podium = withContender(podium, place);
        }
    }

    const [first, second] = leaders;
    return {
        candidates,
        total,
        progress,
        usualOpenings: openings / Math.max(1, ranked),
        podium,
        mostLiked: first?.likeCount === second?.likeCount ? undefined : first,
    };
}
