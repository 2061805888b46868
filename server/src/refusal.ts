import type {ParseKeys} from 'i18next';

interface RefusalDetails {
    /** The input field at fault. */
    field?: string;
    /** Values for the text's placeholders. */
    values?: Record<string, string | number>;
    retryAfterSeconds?: number;
}

/** A request that the product turns down. The last part of its text's key is the error's `code`. */
export class Refusal extends Error {
    constructor(
        readonly status: 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 503,
        readonly textKey: ParseKeys,
        readonly details: RefusalDetails = {},
    ) {
        super(textKey);
    }
}
