import type {Invitation} from '@dailymenu/core/api/invitations';
import {isComing} from '@dailymenu/core/bookings';
import {serverNow} from '../../services/clock';
import {choose, type Question} from '../../services/dialog';
import {translator} from '../../services/language';
import {dial} from '../../services/otherApps';

/** Asks what becomes of a lunch's table. Past its time, "cancel" gives way to an explanation and to calling. */
export async function askAboutTable<Decision extends 'keep' | 'move' | 'cancel'>(
    {booking, restaurant}: Invitation,
    question: Question<Decision>,
): Promise<Decision | undefined> {
    if (!booking || isComing(booking, serverNow())) {
        return choose(question);
    }
    const phone = restaurant?.phone;
    const decision = await choose<Decision | 'call'>({
        ...question,
        message: `${question.message}\n${translator.t('sharing.table.begunCancel')}`,
        choices: [
            ...question.choices.filter(({value}) => value !== 'cancel'),
            ...(phone ? [{value: 'call' as const, label: translator.t('sharing.table.call')}] : []),
        ],
    });
    if (decision !== 'call') {
        return decision;
    }
    dial(phone as string);
    return undefined;
}
