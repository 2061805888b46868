import {sqlMigration} from './sqlMigration';

export default sqlMigration(7, 'Discovery', () => [
    `CREATE TABLE views (
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        "firstViewedAt" text NOT NULL,
        date text NOT NULL,
        PRIMARY KEY ("userId", "restaurantId")
    )`,
    'CREATE INDEX views_by_restaurant ON views ("restaurantId")',
    `CREATE TABLE dismissals (
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        date text NOT NULL,
        PRIMARY KEY ("userId", "restaurantId")
    )`,
    'CREATE INDEX dismissals_by_restaurant ON dismissals ("restaurantId")',
    `CREATE TABLE view_tallies (
        "restaurantId" text PRIMARY KEY REFERENCES restaurants ON DELETE CASCADE,
        total integer NOT NULL,
        "lastDate" text NOT NULL,
        "beforeLastDate" integer NOT NULL
    )`,
]);
