import type {Answer, LunchChange} from '@dailymenu/core/api/invitations';
import type {Language} from '@dailymenu/core/vocabulary';
import {column, table} from '../database/table';

export interface InvitationRow {
    id: string;
    token: string;
    /** Null during a vote. */
    restaurantId: string | null;
    /** The restaurants that are, or were, put to the vote. */
    optionIds: string[];
    hostId: string | null;
    /** The latest booking requested from it, live or not. */
    bookingId: string | null;
    date: string;
    time: string;
    note: string;
    /** The host's, for the crawlers of chats, which seldom state one. */
    language: Language;
    /** Counts changes, so that a calendar replaces its earlier copy. */
    revision: number;
    /** What has changed since the host last shared the link. */
    untold: LunchChange[];
    /** The host is yet to be reminded, should the vote stay open. */
    awaitsReminder: boolean;
    createdAt: string;
    cancelledAt: string | null;
    erasedAt: string | null;
}

export const Invitations = table<InvitationRow>('invitations', {
    id: column.key,
    token: column.text,
    restaurantId: column.text,
    optionIds: column.json,
    hostId: column.text,
    bookingId: column.text,
    date: column.text,
    time: column.text,
    note: column.text,
    language: column.text,
    revision: column.integer,
    untold: column.json,
    awaitsReminder: column.boolean,
    createdAt: column.text,
    cancelledAt: column.text,
    erasedAt: column.text,
});

/** Of an account or of a guest: exactly one of `userId` and `guestName` is set. */
export interface ReplyRow {
    id: string;
    invitationId: string;
    userId: string | null;
    guestName: string | null;
    answer: Answer;
    /** Restaurant ids, which may no longer be options. None means that any will do. */
    votes: string[];
    /** The people whom they bring. */
    plus: number;
    note: string;
    createdAt: string;
    answeredAt: string;
}

export const Replies = table<ReplyRow>('replies', {
    id: column.key,
    invitationId: column.text,
    userId: column.text,
    guestName: column.text,
    answer: column.text,
    votes: column.json,
    plus: column.integer,
    note: column.text,
    createdAt: column.text,
    answeredAt: column.text,
});

/** The browsers that speak for a reply, by the digest of their cookie. */
export const ReplyBrowsers = table<{browser: string; replyId: string}>('reply_browsers', {
    browser: column.key,
    replyId: column.key,
});

/** The browser of a sign-in, by the digest of its cookie. */
export const SignedInBrowsers = table<{sessionId: string; browser: string}>('signed_in_browsers', {
    sessionId: column.key,
    browser: column.text,
});

export const invitationTables = [Invitations, Replies, ReplyBrowsers, SignedInBrowsers];
