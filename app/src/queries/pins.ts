import type {Filters, NearbyItem, Pin, Search} from '@dailymenu/core/api/nearby';
import {RADIANS, type Position} from '@dailymenu/core/distance';
import {comparedPrice} from '@dailymenu/core/prices';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {skipToken, useQuery} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {boundsOf, degreesPerPoint, scaled, type Bounds, type Viewport} from '../services/mapArea';
import {useOnline} from '../services/online';
import {KEYS} from '../services/queryKeys';
import {idOf} from './answers';
import {useRenewal} from './renewal';
import type {Listing} from './savedMenus';

/** Pins are loaded beyond the edges, so that a short drag finds them there. */
const OVERSCAN = 1.5;
/** In points: two pins that are closer than this both ways would overlap. */
const PIN_SIZE = {width: 64, height: 44};

export type PinsView = Bounds & {zoom: number};

export interface Pins {
    items: Pin[];
    /** What the server was asked for these. Undefined when the device made them. */
    view: PinsView | undefined;
    /** Points that span all the results, in view or not. Undefined until they are known. */
    extent: Position[] | undefined;
    /** The server has said that no menu matches. */
    noneMatches: boolean;
    isLoading: boolean;
    /** Why the pins cannot be renewed. */
    staleBecause: 'offline' | 'failed' | undefined;
    retry: () => void;
}

/** Each menu joins the first pin that its own would overlap. Good for the few that a device holds. */
function pinsOf(menus: NearbyItem[], zoom: number, filters: Filters): Pin[] {
    const lonPerPoint = degreesPerPoint(zoom);
    const pins: Pin[] = [];
    for (const item of menus) {
        const {lat, lon} = item.restaurant;
        const price = comparedPrice(item.menu, filters) ?? 0;
        const pin = pins.find(
            other =>
                Math.abs(other.lon - lon) < PIN_SIZE.width * lonPerPoint &&
                Math.abs(other.lat - lat) < PIN_SIZE.height * lonPerPoint * Math.cos(lat * RADIANS),
        );
        if (pin) {
            pin.count += 1;
            pin.price = Math.min(pin.price, price);
            pin.restaurantIds.push(idOf(item));
            if (zoom < MAX_MAP_ZOOM && (pin.lat !== lat || pin.lon !== lon)) {
                pin.expansionZoom = zoom + 1;
            }
        } else {
            pins.push({lat, lon, count: 1, price, restaurantIds: [idOf(item)], expansionZoom: null});
        }
    }
    return pins;
}

function cornersOf(bounds: Bounds | null): Position[] {
    return bounds
        ? [
              {lat: bounds.south, lon: bounds.west},
              {lat: bounds.north, lon: bounds.east},
          ]
        : [];
}

/**
 * The matching menus in view, clustered by the server. After a move, the last ones stay until the next come. Where the
 * server cannot give them, they are made from the `listing`, which must be of the searched day.
 */
export function usePins(search: Search, viewport: Viewport | undefined, listing: Listing | undefined): Pins {
    const today = useToday();
    const online = useOnline();
    const subject = JSON.stringify([today, search]);
    const zoom = Math.max(0, Math.min(MAX_MAP_ZOOM, Math.floor(viewport?.zoom ?? 0)));
    const view = viewport && {...boundsOf(scaled(viewport, OVERSCAN)), zoom};
    const {data, isLoading, isPlaceholderData, errorUpdatedAt, dataUpdatedAt, refetch} = useQuery({
        queryKey: [...KEYS.pins, subject, view],
        queryFn: view
            ? async ({signal}) => ({
                  ...(await api('GET /restaurants/nearby/pins', {query: {...search, ...view}, signal})),
                  view,
              })
            : skipToken,
        placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === subject ? last : undefined),
        ...useRenewal(),
        gcTime: 0,
    });
    // Unlike `isError`, this holds during the next try.
    const failed = errorUpdatedAt > dataUpdatedAt;
    const staleBecause = online ? (failed ? 'failed' : undefined) : 'offline';
    const listed = listing?.items ?? [];
    const isAllListed = listing?.total === listed.length;
    const isMadeHere = staleBecause && (!data || isPlaceholderData || isAllListed);
    return {
        items: isMadeHere ? pinsOf(listed, zoom, search.filters) : (data?.items ?? []),
        view: isMadeHere ? undefined : data?.view,
        extent: isMadeHere || isAllListed ? listed.map(item => item.restaurant) : data && cornersOf(data.bounds),
        noneMatches: !staleBecause && data?.total === 0,
        isLoading,
        staleBecause,
        retry: () => void refetch(),
    };
}
