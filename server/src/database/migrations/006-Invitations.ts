import {sqlMigration} from './sqlMigration';

export default sqlMigration(6, 'Invitations', () => [
    `CREATE TABLE invitations (
        id text PRIMARY KEY,
        token text NOT NULL UNIQUE,
        "restaurantId" text NOT NULL REFERENCES restaurants ON DELETE CASCADE,
        "hostId" text REFERENCES users ON DELETE SET NULL,
        "bookingId" text REFERENCES bookings ON DELETE SET NULL,
        date text NOT NULL,
        time text NOT NULL,
        note text NOT NULL,
        language text NOT NULL,
        revision integer NOT NULL,
        "createdAt" text NOT NULL,
        "cancelledAt" text,
        "erasedAt" text
    )`,
    'CREATE INDEX invitations_by_host ON invitations ("hostId", date)',
    'CREATE INDEX invitations_by_booking ON invitations ("bookingId")',
    'CREATE INDEX invitations_by_age ON invitations ("erasedAt", date)',
    `CREATE TABLE replies (
        id text PRIMARY KEY,
        "invitationId" text NOT NULL REFERENCES invitations ON DELETE CASCADE,
        "userId" text REFERENCES users ON DELETE CASCADE,
        "guestName" text,
        answer text NOT NULL,
        "createdAt" text NOT NULL,
        "answeredAt" text NOT NULL,
        UNIQUE ("invitationId", "userId")
    )`,
    'CREATE INDEX replies_by_user ON replies ("userId")',
    `CREATE TABLE reply_browsers (
        browser text NOT NULL,
        "replyId" text NOT NULL REFERENCES replies ON DELETE CASCADE,
        PRIMARY KEY (browser, "replyId")
    )`,
    'CREATE INDEX reply_browsers_by_reply ON reply_browsers ("replyId")',
    'ALTER TABLE notices ADD COLUMN "replyId" text REFERENCES replies ON DELETE CASCADE',
    'CREATE INDEX notices_by_reply ON notices ("replyId")',
]);
