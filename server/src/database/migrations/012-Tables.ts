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
    'CREATE INDEX invitations_by_restaurant ON invitations ("restaurantId", date)',
]);
