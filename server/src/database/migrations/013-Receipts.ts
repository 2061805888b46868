import {sqlMigration} from './sqlMigration';

export default sqlMigration(13, 'Receipts', ({byteOrderedText}) => [
    `CREATE TABLE receipts (id ${byteOrderedText} PRIMARY KEY, result text NOT NULL, "createdAt" text NOT NULL)`,
    'CREATE INDEX receipts_by_age ON receipts ("createdAt")',
]);
