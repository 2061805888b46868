import {sqlMigration} from './sqlMigration';

export default sqlMigration(2, 'Restaurants', ({byteOrderedText}) => [
    `CREATE TABLE restaurants (
        id text PRIMARY KEY,
        "ownerId" text REFERENCES users ON DELETE SET NULL,
        name text NOT NULL,
        "foldedName" ${byteOrderedText} NOT NULL,
        address text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        phone text,
        cuisines text NOT NULL,
        atmospheres text NOT NULL,
        "priceBand" integer NOT NULL,
        "avgLunchMinutes" integer NOT NULL,
        "lunchOpen" text NOT NULL,
        "lunchClose" text NOT NULL,
        "photoIds" text NOT NULL,
        hidden boolean NOT NULL,
        closed boolean NOT NULL,
        claimed boolean NOT NULL,
        defaulted text NOT NULL,
        "sourceKey" text UNIQUE,
        "createdAt" text NOT NULL
    )`,
    'CREATE INDEX restaurants_by_owner ON restaurants ("ownerId", "foldedName", id)',
    'CREATE INDEX restaurants_by_name ON restaurants ("foldedName", lat)',
    'CREATE TABLE skipped_twins ("sourceKey" text PRIMARY KEY)',
    `CREATE TABLE menus (
        id text PRIMARY KEY,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        date text NOT NULL,
        courses text NOT NULL,
        "priceCents" integer,
        "formulaPriceCents" integer,
        published boolean NOT NULL,
        hidden boolean NOT NULL,
        "publishedAt" text,
        "likeCount" integer NOT NULL,
        UNIQUE ("restaurantId", date)
    )`,
    'CREATE INDEX menus_by_date ON menus (date, "restaurantId")',
    `CREATE TABLE favourites (
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        "createdAt" text NOT NULL,
        PRIMARY KEY ("userId", "restaurantId")
    )`,
    'CREATE INDEX favourites_by_restaurant ON favourites ("restaurantId", "userId")',
    `CREATE TABLE likes (
        "userId" text NOT NULL REFERENCES users ON DELETE CASCADE,
        "menuId" text NOT NULL REFERENCES menus ON DELETE CASCADE,
        "createdAt" text NOT NULL,
        PRIMARY KEY ("userId", "menuId")
    )`,
    'CREATE INDEX likes_by_menu ON likes ("menuId")',
]);
