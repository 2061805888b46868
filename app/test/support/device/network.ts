import {setTimeout as setNativeTimeout} from 'node:timers';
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
    intercept: (_request: string, _url: URL, _body?: unknown): unknown => undefined,
    /** The next such request reaches the server, and its answer never comes back. */
    loseAnswerTo: '',
}));

/** For `network.intercept`: the server cannot be reached, though the phone has a connection. */
export function unreachable(): never {
    throw new TypeError('Network request failed');
}

async function carry(url: URL, init: RequestInit, signal: AbortSignal) {
    const request = `${init.method ?? 'GET'} ${url.pathname}`;
    network.requests.push(request);
    const intercepted =
        network.isConnected === false ? unreachable() : await network.intercept(request, url, init.body);
    const response = intercepted instanceof Response ? intercepted : await realFetch(url, {...init, signal});
    if (network.loseAnswerTo === request) {
        network.loseAnswerTo = '';
        unreachable();
    }
    return response;
}

/** What React Native's has, as far as the app uses it. It needs no JavaScript timer, even for its time-out. */
class Request extends EventTarget {
    timeout = 0;
    status = 0;
    responseText = '';
    #url!: URL;
    #method = 'GET';
    #headers = {};
    #answerHeaders = new Headers();
    #controller = new AbortController();

    open(method: string, url: string) {
        [this.#method, this.#url] = [method, new URL(url)];
    }

    setRequestHeader(name: string, value: string) {
        this.#headers[name] = value;
    }

    getResponseHeader(name: string) {
        return this.#answerHeaders.get(name);
    }

    abort() {
        this.#controller.abort();
    }

    async send(body) {
        const bornIn = life;
        const {signal} = this.#controller;
        const timer = this.timeout > 0 ? setNativeTimeout(() => this.abort(), this.timeout).unref() : undefined;
        underWay.add(this.#controller);
        const answer = carry(this.#url, {method: this.#method, headers: this.#headers, body}, signal);
        const ending = await Promise.race([
            answer.then(async response => ({response, text: await response.text()})).catch(() => undefined),
            new Promise<undefined>(resolve => signal.addEventListener('abort', () => resolve(undefined))),
        ]);
        clearTimeout(timer);
        underWay.delete(this.#controller);
        if (ending) {
            [this.status, this.responseText] = [ending.response.status, ending.text];
            this.#answerHeaders = ending.response.headers;
        }
        // A killed app hears nothing more.
        if (bornIn === life) {
            this.dispatchEvent(new Event(ending ? 'load' : 'error'));
            this.dispatchEvent(new Event('loadend'));
        }
    }
}

globalThis.XMLHttpRequest = Request as any;

// React Native's own, which is built on XMLHttpRequest and settles inside a timer.
globalThis.fetch = async (url, {method = 'GET', headers = {}, body, signal} = {}) => {
    const request = new Request();
    request.open(method, String(url));
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    signal?.addEventListener('abort', () => request.abort());
    await new Promise(resolve => {
        request.addEventListener('loadend', () => setTimeout(resolve));
        request.send(body);
    });
    return request.status
        ? new Response(request.responseText || null, {
              status: request.status,
              headers: {date: request.getResponseHeader('date') ?? ''},
          })
        : unreachable();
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
