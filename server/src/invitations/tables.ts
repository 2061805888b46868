import type {Answer} from '@dailymenu/core/api/invitations';
import type {Language} from '@dailymenu/core/vocabulary';
import {column, table} from '../database/table';

export interface InvitationRow {
    id: string;
    token: string;
    restaurantId: string;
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
    createdAt: string;
    cancelledAt: string | null;
    erasedAt: string | null;
}

export const Invitations = table<InvitationRow>('invitations', {
    id: column.key,
    token: column.text,
    restaurantId: column.text,
    hostId: column.text,
    bookingId: column.text,
    date: column.text,
    time: column.text,
    note: column.text,
    language: column.text,
    revision: column.integer,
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
    createdAt: string;
    answeredAt: string;
}

export const Replies = table<ReplyRow>('replies', {
    id: column.key,
    invitationId: column.text,
    userId: column.text,
    guestName: column.text,
    answer: column.text,
    createdAt: column.text,
    answeredAt: column.text,
});

/** The browsers that speak for a reply, by the digest of their cookie. */
export const ReplyBrowsers = table<{browser: string; replyId: string}>('reply_browsers', {
    browser: column.key,
    replyId: column.key,
});

export const invitationTables = [Invitations, Replies, ReplyBrowsers];
