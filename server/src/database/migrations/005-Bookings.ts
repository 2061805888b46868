import {sqlMigration} from './sqlMigration';

export default sqlMigration(5, 'Bookings', () => [
    `CREATE TABLE bookings (
        id text PRIMARY KEY,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        date text NOT NULL,
        time text NOT NULL,
        "partySize" integer NOT NULL,
        note text NOT NULL,
        status text NOT NULL,
        superseded boolean NOT NULL DEFAULT FALSE,
        "createdAt" text NOT NULL
    )`,
    `CREATE UNIQUE INDEX bookings_one_pending ON bookings ("userId", "restaurantId", date)
     WHERE status = 'pending' AND NOT superseded`,
    'CREATE INDEX bookings_by_user ON bookings ("userId", date, time, id)',
    'CREATE INDEX bookings_by_restaurant ON bookings ("restaurantId", date, time)',
]);
