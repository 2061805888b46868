import {sqlMigration} from './sqlMigration';

export default sqlMigration(9, 'Photos', () => [
    `CREATE TABLE photos (
        "publicName" text PRIMARY KEY,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        card bytea NOT NULL,
        "full" bytea NOT NULL
    )`,
]);
