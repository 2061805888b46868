import {sqlMigration} from './sqlMigration';

export default sqlMigration(10, 'Passkeys', () => [
    `CREATE TABLE passkeys (
        id text PRIMARY KEY,
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "credentialId" text NOT NULL UNIQUE,
        "publicKey" text NOT NULL,
        counter double precision NOT NULL,
        "createdAt" text NOT NULL,
        "lastUsedAt" text
    )`,
    'CREATE INDEX passkeys_by_user ON passkeys ("userId")',
    `CREATE TABLE passkey_challenges (challenge text PRIMARY KEY, purpose text NOT NULL, "createdAt" text NOT NULL)`,
]);
