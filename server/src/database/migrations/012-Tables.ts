import {sqlMigration} from './sqlMigration';

/** SQLite cannot alter a column, so its values move to a new one. Its indexes must have been dropped. */
function redefine(table: string, column: string, definition: string): string[] {
    return [
        `ALTER TABLE ${table} RENAME COLUMN "${column}" TO former`,
        `ALTER TABLE ${table} ADD COLUMN "${column}" ${definition}`,
        `UPDATE ${table} SET "${column}" = former`,
        `ALTER TABLE ${table} DROP COLUMN former`,
    ];
}

export default sqlMigration(12, 'Tables', () => [
    'DROP INDEX bookings_one_pending',
    'DROP INDEX bookings_by_user',
    ...redefine('bookings', 'userId', 'text REFERENCES users ON DELETE SET NULL'),
    `CREATE UNIQUE INDEX bookings_one_pending ON bookings ("userId", "restaurantId", date)
     WHERE status = 'pending' AND NOT superseded`,
    'CREATE INDEX bookings_by_user ON bookings ("userId", date, time, id)',
    // No foreign key: a restore inserts rows in the order of their ids.
    'ALTER TABLE bookings ADD COLUMN "replacesId" text',
    `CREATE TABLE blocked_diners (
        "managerId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "createdAt" text NOT NULL,
        PRIMARY KEY ("managerId", "userId")
    )`,
    'CREATE INDEX blocked_diners_by_user ON blocked_diners ("userId")',
    ...redefine('invitations', 'restaurantId', 'text REFERENCES restaurants ON DELETE CASCADE'),
    `ALTER TABLE invitations ADD COLUMN "optionIds" text NOT NULL DEFAULT '[]'`,
    `ALTER TABLE invitations ADD COLUMN untold text NOT NULL DEFAULT '[]'`,
    'ALTER TABLE invitations ADD COLUMN "awaitsReminder" boolean NOT NULL DEFAULT FALSE',
    `ALTER TABLE replies ADD COLUMN votes text NOT NULL DEFAULT '[]'`,
    'ALTER TABLE replies ADD COLUMN plus integer NOT NULL DEFAULT 0',
    `ALTER TABLE replies ADD COLUMN note text NOT NULL DEFAULT ''`,
    `CREATE TABLE signed_in_browsers (
        "sessionId" text PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
        browser text NOT NULL UNIQUE
    )`,
    ...redefine('notices', 'restaurantId', 'text REFERENCES restaurants ON DELETE CASCADE'),
    'CREATE INDEX invitations_by_restaurant ON invitations ("restaurantId", date)',
]);
