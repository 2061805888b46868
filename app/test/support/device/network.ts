import {controls, listeners, provide, whenKilled} from './device';

const changes = listeners();
const realFetch = globalThis.fetch;
const underWay = new Set<AbortController>();
let life = 0;

const netInfoState = () => ({isConnected: network.isConnected, isInternetReachable: network.isConnected});

function setConnected(isConnected: boolean) {
    network.isConnected = isConnected;
    if (!isConnected) {
        underWay.forEach(request => request.abort());
    }
    return changes.emit(netInfoState());
}

export const network = controls(() => ({
    /** Set it before starting the app; null is "not known yet". */
    isConnected: true as boolean | null,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    /** How the app has told NetInfo to judge an answer from /health. */
    isReachable: async (_response: Response) => false,
    /** What the app has sent, as "METHOD /path". */
    requests: [] as string[],
    /** Runs before each request: throw to lose it, wait to delay it, or return a Response to answer it. */
    intercept: (_request: string, _url: URL): unknown => undefined,
}));

/** For `network.intercept`: the server cannot be reached, though the phone has a connection. */
export function unreachable(): never {
    throw new TypeError('Network request failed');
}

async function carry(url: URL, init: RequestInit, signal: AbortSignal) {
    const request = `${init.method ?? 'GET'} ${url.pathname}`;
    network.requests.push(request);
    const intercepted = network.isConnected === false ? unreachable() : await network.intercept(request, url);
    return intercepted instanceof Response ? intercepted : realFetch(url, {...init, signal});
}

globalThis.fetch = async (url, init = {}) => {
    const [bornIn, request] = [life, new AbortController()];
    init.signal?.addEventListener('abort', () => request.abort());
    underWay.add(request);
    const answer = carry(new URL(String(url)), init, request.signal);
    await Promise.allSettled([answer]);
    underWay.delete(request);
    // A killed app hears nothing more.
    return bornIn === life ? answer : new Promise(() => undefined);
};

whenKilled(() => {
    life++;
    underWay.forEach(request => request.abort());
});

provide('@react-native-community/netinfo', {
    default: {
        configure: ({reachabilityTest}) => (network.isReachable = reachabilityTest),
        addEventListener(listener) {
            listener(netInfoState());
            return changes.add(listener);
        },
    },
});
