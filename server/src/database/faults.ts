import {QueryFailedError} from 'typeorm';

/** The database is out of reach, full or locked. Nothing is wrong with the request, which may succeed later. */
export class DatabaseUnavailable extends Error {
    /** SQLite's, PostgreSQL's or the system's name for the cause. Unlike the message, it is safe to log. */
    readonly code: string;

    constructor(failure: unknown) {
        // A failed connection to a name with several addresses has its causes inside, and no message of its own.
        const {message, code}: NodeJS.ErrnoException = failure instanceof AggregateError ? failure.errors[0] : failure;
        super(`The database is unavailable: ${message}`);
        this.code = code ?? 'CONNECTION_LOST';
    }
}

const SQLITE_FAULT = /^SQLITE_(BUSY|CANTOPEN|FULL|IOERR|NOMEM|PROTOCOL|READONLY)/;
/** Connection, resources, shutdown and system classes; then a read-only standby, and the two time-outs of a write. */
const POSTGRES_FAULT = /^((08|53|57|58)...|25006|25P03|55P03)$/;

export function faultCode(error: unknown): string | undefined {
    const code: string = (error instanceof QueryFailedError && error.driverError.code) || '';
    return SQLITE_FAULT.test(code) || POSTGRES_FAULT.test(code) ? code : undefined;
}
