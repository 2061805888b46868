import type {PushEndpointInput} from '@dailymenu/core/api/notifications';
import {isIP} from 'node:net';
import {encrypt, generateVAPIDKeys, type VapidKeys} from 'web-push';
import {savePushEndpoint} from '../accounts/sessions';
import {type SessionRow} from '../accounts/tables';
import type {Reader, Writer} from '../database/access';
import type {Database} from '../database/database';
import {isLoopback} from '../exposure';
import {Refusal} from '../refusal';
import type {Settings} from '../settings';
import {VapidKeyPairs} from './tables';

export function isAllowedByOperator({host, hostname}: URL, {PUSH_ALLOWED_HOSTS}: Settings): boolean {
    return PUSH_ALLOWED_HOSTS.some(allowed => [host, hostname].includes(allowed.toLowerCase()));
}

/** A clear refusal of what is plainly no push service. Where a name leads is checked at each connection. */
function assertUsable(url: URL, settings: Settings): void {
    const isPublicName = !isIP(url.hostname.replace(/^\[|\]$/g, '')) && !isLoopback(url.hostname);
    if (!(url.protocol === 'https:' && isPublicName) && !isAllowedByOperator(url, settings)) {
        throw new Refusal(422, 'notificationMessages.endpointNotPublic', {field: 'endpoint'});
    }
}

function assertEncrypts({p256dh, auth}: {p256dh: string; auth: string}): void {
    try {
        encrypt(p256dh, auth, 'trial', 'aes128gcm');
    } catch {
        throw new Refusal(422, 'notificationMessages.pushKeysInvalid', {field: 'keys'});
    }
}

export async function setEndpoint(
    db: Writer,
    {id, language}: Pick<SessionRow, 'id' | 'language'>,
    {endpoint, keys}: PushEndpointInput,
    settings: Settings,
): Promise<void> {
    const pushKeys = (endpoint && keys) || null;
    if (pushKeys) {
        assertEncrypts(pushKeys);
    }
    if (endpoint) {
        assertUsable(new URL(endpoint), settings);
    }
    await savePushEndpoint(db, id, {pushEndpoint: endpoint, pushKeys, language});
}

async function storedKeys(db: Reader): Promise<VapidKeys | undefined> {
    return (await db.find(VapidKeyPairs))[0];
}

async function createKeys(db: Writer): Promise<VapidKeys> {
    const keys = generateVAPIDKeys();
    await db.insert(VapidKeyPairs, keys);
    return keys;
}

/** The one key pair of all the servers on this database, made when it is first needed. */
export async function vapidKeys(database: Database): Promise<VapidKeys> {
    return (await database.read(storedKeys)) ?? database.write(async db => (await storedKeys(db)) ?? createKeys(db));
}
