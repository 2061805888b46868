import {sqlMigration} from './sqlMigration';

export default sqlMigration(1, 'Accounts', ({serialKey}) => [
    `CREATE TABLE changes (id ${serialKey}, kind text NOT NULL, key text NOT NULL, "createdAt" text NOT NULL)`,
    `CREATE TABLE users (
        id text PRIMARY KEY,
        email text NOT NULL UNIQUE,
        "displayName" text NOT NULL,
        roles text NOT NULL,
        "notifyEnabled" boolean NOT NULL,
        "quietStart" text,
        "quietEnd" text,
        "createdAt" text NOT NULL
    )`,
    `CREATE TABLE sign_in_codes (
        id text PRIMARY KEY,
        email text NOT NULL,
        client text NOT NULL,
        "codeHash" text NOT NULL,
        "ownTries" integer NOT NULL,
        "otherTries" integer NOT NULL,
        "createdAt" text NOT NULL
    )`,
    'CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email)',
    'CREATE INDEX sign_in_codes_by_client ON sign_in_codes (client)',
    `CREATE TABLE sessions (
        id text PRIMARY KEY,
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        language text NOT NULL,
        "pushEndpoint" text,
        "pushKeys" text,
        "createdAt" text NOT NULL,
        "refreshedAt" text NOT NULL
    )`,
    'CREATE INDEX sessions_by_user ON sessions ("userId")',
    `CREATE TABLE token_pairs (
        "refreshHash" text PRIMARY KEY,
        "accessHash" text NOT NULL UNIQUE,
        "parentHash" text,
        "sessionId" text NOT NULL REFERENCES sessions ON DELETE CASCADE,
        "createdAt" text NOT NULL
    )`,
    'CREATE INDEX token_pairs_by_session ON token_pairs ("sessionId")',
]);
