import type {AnswerOf} from '@dailymenu/core/api/endpoints';
import type {Search} from '@dailymenu/core/api/nearby';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../services/api';
import {useToday} from '../services/clock';
import {boundsOf, scaled, type Viewport} from '../services/mapArea';
import {KEYS} from '../services/queryKeys';

/** Pins are loaded beyond the edges, so that a short drag finds them there. */
const OVERSCAN = 1.5;
const REFRESH_MS = 60_000;

/** The matching menus in view, clustered by the server. After a move, the last ones stay until the next come. */
export function usePins(
    search: Search,
    viewport: Viewport | undefined,
    visible: boolean,
): UseQueryResult<AnswerOf<'GET /restaurants/nearby/pins'>> {
    const subject = JSON.stringify([useToday(), search]);
    const view = viewport && {
        ...boundsOf(scaled(viewport, OVERSCAN)),
        zoom: Math.max(0, Math.min(MAX_MAP_ZOOM, Math.floor(viewport.zoom))),
    };
    return useQuery({
        queryKey: [...KEYS.pins, subject, view],
        queryFn: view
            ? ({signal}) => api('GET /restaurants/nearby/pins', {query: {...search, ...view}, signal})
            : skipToken,
        refetchInterval: visible && REFRESH_MS,
        placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === subject ? last : undefined),
    });
}
