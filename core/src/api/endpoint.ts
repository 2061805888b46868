import type {z} from 'zod';

export interface Endpoint {
    summary: string;
    /** Open to callers who are not signed in. */
    public?: true;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    /** Absent for 204. */
    response?: z.ZodType;
}

/** Endpoints by "METHOD /path". The name alone says where to call, so the app needs only their types. */
export type EndpointTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
