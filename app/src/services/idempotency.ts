import type {Call} from './http';

/** The app sends these by itself. They do no harm twice, and must not come between a user's two tries. */
const BACKGROUND_WRITES = new Set([
    'POST /views',
    'POST /discover/shown',
    'PUT /me/push-endpoint',
    'POST /me/invitations/adopt',
]);

/** Only the latest: after another write, which may have undone it, the same call is a new wish. */
let unconfirmed: {write: string; key: string} | undefined;

/** Hermes has no `crypto`. It seeds `Math.random` with 64 bits from the system, as browsers do. */
function newKey(): string {
    return Array.from({length: 32}, () => Math.floor(Math.random() * 36).toString(36)).join('');
}

/** Sends a write under its Idempotency-Key, which stays the same until it succeeds, so that it is made once. */
export async function withIdempotencyKey(
    endpoint: string,
    call: Call,
    send: (call: Call) => Promise<unknown>,
): Promise<unknown> {
    if (endpoint.startsWith('GET ') || BACKGROUND_WRITES.has(endpoint)) {
        return send(call);
    }
    const write = JSON.stringify([endpoint, call.params, call.query, call.body]);
    const attempt = (unconfirmed = unconfirmed?.write === write ? unconfirmed : {write, key: newKey()});
    const answer = await send({...call, idempotencyKey: attempt.key});
    if (unconfirmed === attempt) {
        unconfirmed = undefined;
    }
    return answer;
}
