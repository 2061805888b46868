export interface Caller {
    userId: string;
    sessionId: string;
}

/** Tells who holds an access token: null for nobody. */
export interface TokenChecker {
    /** From memory. Undefined when it would take a query to tell. */
    recall(accessToken: string): Caller | null | undefined;
    identify(accessToken: string): Promise<Caller | null>;
}
