import {sqlMigration} from './sqlMigration';

export default sqlMigration(8, 'Moderation', () => [
    `CREATE TABLE reports (
        id text PRIMARY KEY,
        "reporterId" text REFERENCES users ON DELETE SET NULL,
        "targetType" text NOT NULL,
        "targetId" text NOT NULL,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        reason text NOT NULL,
        status text NOT NULL,
        "createdAt" text NOT NULL
    )`,
    'CREATE INDEX reports_by_status ON reports (status, "createdAt", id)',
    'CREATE INDEX reports_by_target ON reports ("targetId")',
    'CREATE INDEX reports_by_reporter ON reports ("reporterId")',
]);
