import {sqlMigration} from './sqlMigration';

export default sqlMigration(11, 'LunchDetails', () => [
    'ALTER TABLE menus ADD COLUMN "formulaKind" text',
    'ALTER TABLE menus ADD COLUMN "mainPriceCents" integer',
    'ALTER TABLE restaurants ADD COLUMN "lunchDays" text',
    'ALTER TABLE restaurants ADD COLUMN "closedUntil" text',
    // The default also fills the rows of an older backup.
    `ALTER TABLE restaurants ADD COLUMN services text NOT NULL DEFAULT '[]'`,
]);
