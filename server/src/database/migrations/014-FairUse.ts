import {sqlMigration} from './sqlMigration';

export default sqlMigration(14, 'FairUse', () => [
    'ALTER TABLE users ADD COLUMN "suspendedAt" text',
    'ALTER TABLE sign_in_codes ADD COLUMN mailbox text',
    'ALTER TABLE sign_in_codes ADD COLUMN "copyOf" text',
    'CREATE INDEX sign_in_codes_by_mailbox ON sign_in_codes (mailbox)',
    `CREATE TABLE quota_uses (
        date text NOT NULL,
        holder text NOT NULL,
        quota text NOT NULL,
        used integer NOT NULL,
        PRIMARY KEY (date, holder, quota)
    )`,
    'ALTER TABLE reports ADD COLUMN "ownerId" text REFERENCES users ON DELETE SET NULL',
    'ALTER TABLE reports ADD COLUMN snapshot text',
    'CREATE INDEX reports_by_owner ON reports ("ownerId")',
    `CREATE TABLE suspended_restaurants (
        "restaurantId" text PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE
    )`,
    'CREATE INDEX suspended_restaurants_by_user ON suspended_restaurants ("userId")',
    `CREATE TABLE claims (
        id text PRIMARY KEY,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        "claimantId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        message text NOT NULL,
        status text NOT NULL,
        "createdAt" text NOT NULL
    )`,
    'CREATE INDEX claims_by_status ON claims (status, "createdAt", id)',
    'CREATE INDEX claims_by_claimant ON claims ("claimantId", "restaurantId")',
]);
