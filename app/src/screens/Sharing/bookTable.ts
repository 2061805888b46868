import type {BookingChoices, Invitation} from '@dailymenu/core/api/invitations';
import {bookHeadcount} from '../../queries/invitations';
import {ApiError} from '../../services/apiError';
import {choose} from '../../services/dialog';
import {translator} from '../../services/language';
import {showToast} from '../../services/toast';

/** Requests the lunch's table. False if the host, asked about another table of theirs, thinks better of it. */
export async function bookTable(lunch: Invitation, choices: BookingChoices = {}): Promise<boolean> {
    try {
        const {booking, bookingChange} = await bookHeadcount(lunch.token, choices);
        if ((bookingChange ?? booking)?.id !== lunch.booking?.id) {
            showToast(translator.t('bookings.request.sent'));
        }
        return true;
    } catch (error) {
        if (!(error instanceof ApiError && error.code === 'otherTable')) {
            throw error;
        }
        const otherTable = await choose({
            title: translator.t('bookings.change.question'),
            message: error.message,
            choices: [
                {value: 'change', label: translator.t('sharing.table.otherChange')},
                {value: 'keep', label: translator.t('sharing.table.otherKeep')},
            ],
        });
        return otherTable ? bookTable(lunch, {...choices, otherTable}) : false;
    }
}
