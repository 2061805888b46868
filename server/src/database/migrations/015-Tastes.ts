import {sqlMigration} from './sqlMigration';

export default sqlMigration(15, 'Tastes', () => [
    `CREATE TABLE tastes (
        "userId" text PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        cuisines text NOT NULL,
        "answeredAt" text NOT NULL
    )`,
    `CREATE TABLE shown_cards (
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        date text NOT NULL,
        "restaurantIds" text NOT NULL,
        PRIMARY KEY ("userId", date)
    )`,
    'CREATE INDEX shown_cards_by_date ON shown_cards (date)',
]);
