import type {onRequestHookHandler} from 'fastify';

/** A larger group would gain little, and keep its first answers waiting. */
const GROUP_SIZE = 32;

/**
 * Holds requests until all that came in together have been read. They then go through each step side by side
 * (validation, search, answer), and every step finds its code and data still in the processor's cache.
 */
export function proceedTogether(): onRequestHookHandler {
    function startGroup(): (() => void)[] {
        const members: (() => void)[] = [];
        setImmediate(() => members.splice(0).forEach(proceed => proceed()));
        return members;
    }

    let group: (() => void)[] = [];
    return (_request, _reply, proceed) => {
        if (group.length === 0 || group.length === GROUP_SIZE) {
            group = startGroup();
        }
        group.push(proceed);
    };
}
