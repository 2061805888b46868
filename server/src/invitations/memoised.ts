import {LRUCache} from 'lru-cache';

const KEPT = 500;

/** For a pure function of dates, times and the like, whose few values come back on page after page. */
export function memoised<Given extends (string | number)[], Result extends string | number>(
    work: (...given: Given) => Result,
): (...given: Given) => Result {
    const results = new LRUCache<string, Result>({max: KEPT});
    return (...given) => {
        const key = given.join(' ');
        let result = results.get(key);
        if (result === undefined) {
            result = work(...given);
            results.set(key, result);
        }
        return result;
    };
}
