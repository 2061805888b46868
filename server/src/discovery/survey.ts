import type {DiscoveryPage} from '@dailymenu/core/api/discovery';
import {failingGroups, type PreparedFilter} from '@dailymenu/core/matching';
import type {Circle} from '../nearby/bands';
import {ownedBy, type Catalogue, type Spot} from './catalogue';
import {STANDING, type History} from './history';

export const PODIUM_SIZE = 3;

/** Who asks, where, and for what. */
export interface Seeker {
    userId: string;
    history: History;
    circle: Circle;
    filter: PreparedFilter;
}

export interface Candidate {
    spot: Spot;
    distanceM: number;
    /** Opened, dismissed or favourited too lately to leave the ranking: it keeps its place, and is not shown. */
    spent: boolean;
}

interface Survey extends Pick<DiscoveryPage, 'total' | 'progress'> {
    withMenu: Candidate[];
    withoutMenu: Candidate[];
    /** The mean over the candidates. */
    usualOpenings: number;
    /** The candidates with the most likes, first to last. */
    podium: Spot[];
    /** The one menu in the radius that has more likes than any other. */
    mostLiked: Spot | undefined;
}

function byLikes(a: Spot, b: Spot): number {
    return b.likeCount - a.likeCount || a.ticket - b.ticket;
}

function withContender(leaders: Spot[], spot: Spot): Spot[] {
    const last = leaders[PODIUM_SIZE - 1];
    const leads = spot.likeCount > 0 && (!last || byLikes(spot, last) < 0);
    return leads ? [...leaders, spot].sort(byLikes).slice(0, PODIUM_SIZE) : leaders;
}

/** Who is in "New for you", in one pass over the radius. Restaurants and menus that came after `asOfMs` wait. */
export function survey(catalogue: Catalogue, {userId, history, circle, filter}: Seeker, asOfMs = Infinity): Survey {
    const withMenu: Candidate[] = [];
    const withoutMenu: Candidate[] = [];
    const progress = {places: 0, discovered: 0};
    const isOwn = ownedBy(userId);
    const someCameLate = catalogue.latestMs > asOfMs;
    let total = 0;
    let openings = 0;
    let podium: Spot[] = [];
    let leaders: Spot[] = [];

    for (const scan = catalogue.within(circle); scan.next();) {
        const {item: spot, distanceM} = scan;
        const {entry} = spot;
        leaders = withContender(leaders, spot);
        if (isOwn(spot)) {
            continue;
        }
        const standing = history.tickets.mayHold(spot.ticket) ? (history.standings.get(entry.place.id) ?? 0) : 0;
        if (standing === 0 || standing & STANDING.discovered) {
            progress.places += 1;
            progress.discovered += Number(standing !== 0);
        }
        const cameLate = someCameLate && entry.place.createdAtMs > asOfMs;
        if (cameLate || standing & STANDING.unranked || failingGroups(scan, distanceM, filter) !== 0) {
            continue;
        }
        const hasMenu = spot.hasMenu && !(someCameLate && entry.publishedAtMs > asOfMs);
        (hasMenu ? withMenu : withoutMenu).push({spot, distanceM, spent: standing !== 0});
        total += Number(standing === 0);
        openings += spot.openings;
        podium = withContender(podium, spot);
    }

    const [first, second] = leaders;
    return {
        withMenu,
        withoutMenu,
        total,
        progress,
        usualOpenings: openings / Math.max(1, withMenu.length + withoutMenu.length),
        podium,
        mostLiked: first?.likeCount === second?.likeCount ? undefined : first,
    };
}
