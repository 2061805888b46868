import type {ErrorBody} from '@dailymenu/core/api/fields';
import {translator} from './language';

/** A failed call, with a message fit to show. `status` is 0 when no answer came. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: string;
    readonly fields: Record<string, string>;
    /** When the server has asked to be tried again, or 0. */
    readonly retryAfterMs: number;

    constructor(status: number, {code, message, fields = {}}: ErrorBody, retryAfterMs = 0) {
        super(message);
        this.status = status;
        this.code = code;
        this.fields = fields;
        this.retryAfterMs = retryAfterMs;
    }
}

export function noAnswer(code: 'offline' | 'unreachable'): ApiError {
    return new ApiError(0, {code, message: translator.t(`common.${code}`)});
}

/** Whether the same call may succeed if it is tried again. */
export function isTransient(error: unknown): boolean {
    return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

export function messageOf(error: unknown): string {
    return error instanceof ApiError ? error.message : translator.t('common.unexpected');
}
