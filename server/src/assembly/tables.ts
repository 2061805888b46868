import type {EntitySchema} from 'typeorm';
import {accountTables} from '../accounts/tables';
import {bookingTables} from '../bookings/tables';
import {discoveryTables} from '../discovery/tables';
import {invitationTables} from '../invitations/tables';
import {menuTables} from '../menus/tables';
import {moderationTables} from '../moderation/tables';
import {notificationTables} from '../notifications/tables';
import {passkeyTables} from '../passkeys/tables';
import {photoTables} from '../photos/tables';
import {placeTables} from '../places/tables';
import {restaurantTables} from '../restaurants/tables';
import {savedTables} from '../saved/tables';

/** A table comes after those that it refers to. */
export const allTables: EntitySchema[] = [
    ...accountTables,
    ...restaurantTables,
    ...menuTables,
    ...savedTables,
    ...placeTables,
    ...bookingTables,
    ...invitationTables,
    ...notificationTables,
    ...discoveryTables,
    ...moderationTables,
    ...photoTables,
    ...passkeyTables,
];
