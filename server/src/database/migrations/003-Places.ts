import {sqlMigration} from './sqlMigration';

export default sqlMigration(3, 'Places', ({byteOrderedText}) => [
    `CREATE TABLE streets (
        id ${byteOrderedText} PRIMARY KEY,
        name text NOT NULL,
        locality text,
        postcode text,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        numbers text NOT NULL
    )`,
    `CREATE TABLE address_towns (
        id text PRIMARY KEY,
        lat double precision NOT NULL,
        lon double precision NOT NULL
    )`,
]);
