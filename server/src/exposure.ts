import type {Settings} from './settings';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i;

export function isLoopback(hostname: string): boolean {
    return LOOPBACK.test(hostname);
}

/** True when a guard is off, so that no request from another machine may be served, even through a proxy. */
export function isUnguarded(settings: Settings): boolean {
    return settings.mode === 'stand-in' || settings.RATE_LIMITS === 'off';
}

export function assertSafeToServe(settings: Settings, host: string): void {
    if (settings.SMTP_URL && !settings.MAIL_FROM) {
        throw new Error('SMTP_URL needs MAIL_FROM, the address that sign-in codes come from');
    }
    const publicUrl = settings.PUBLIC_URL && new URL(settings.PUBLIC_URL);
    const isPublished = publicUrl && !isLoopback(publicUrl.hostname);
    if (isLoopback(host) && !isPublished) {
        return;
    }
    if (isUnguarded(settings)) {
        throw new Error('--stand-in and RATE_LIMITS=off are for loopback only: drop --host and PUBLIC_URL');
    }
    if (settings.mode === 'live' && !settings.SMTP_URL) {
        throw new Error('Set SMTP_URL and MAIL_FROM to serve beyond this machine: nobody could get a sign-in code');
    }
    // This server speaks no HTTPS, and nobody else reaches its loopback.
    const hasProxy = isPublished && (publicUrl.protocol === 'https:' || isLoopback(host));
    if (settings.mode === 'live' && hasProxy && settings.TRUST_PROXY.length === 0) {
        throw new Error("Set TRUST_PROXY to your proxy's address: all visitors would count as one for the rate limits");
    }
}
