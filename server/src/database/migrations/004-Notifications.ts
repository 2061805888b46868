import {sqlMigration} from './sqlMigration';

export default sqlMigration(4, 'Notifications', () => [
    `CREATE TABLE notices (
        id text PRIMARY KEY,
        kind text NOT NULL,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        "menuId" text UNIQUE REFERENCES menus ON DELETE CASCADE,
        "personId" text REFERENCES users ON DELETE SET NULL,
        text text NOT NULL,
        "textValues" text NOT NULL,
        link text NOT NULL,
        date text NOT NULL,
        "fanOutAfter" text,
        "createdAt" text NOT NULL,
        "expiresAt" text NOT NULL
    )`,
    'CREATE INDEX notices_to_fan_out ON notices ("createdAt") WHERE "fanOutAfter" IS NOT NULL',
    'CREATE INDEX notices_by_person ON notices ("personId")',
    'CREATE INDEX notices_by_expiry ON notices ("expiresAt")',
    `CREATE TABLE notifications (
        id text PRIMARY KEY,
        "noticeId" text NOT NULL REFERENCES notices ON DELETE CASCADE,
        "sessionId" text NOT NULL REFERENCES sessions ON DELETE CASCADE,
        "pushAt" text,
        "pushTries" integer NOT NULL,
        UNIQUE ("noticeId", "sessionId")
    )`,
    'CREATE INDEX notifications_by_session ON notifications ("sessionId", id)',
    'CREATE INDEX notifications_to_push ON notifications ("pushAt") WHERE "pushAt" IS NOT NULL',
    'CREATE INDEX sessions_by_endpoint ON sessions ("pushEndpoint")',
    'CREATE TABLE vapid_keys ("publicKey" text PRIMARY KEY, "privateKey" text NOT NULL)',
]);
