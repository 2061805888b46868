import {lunchFieldsSchema, type InvitationChanges} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/forms/FormScreen';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {QueryState} from '../../components/QueryState';
import {useUntoldMoves} from '../../components/sharing/messages';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {changeInvitation, useInvitation} from '../../queries/invitations';
import {serverNow} from '../../services/clock';
import {askAboutTable} from './askAboutTable';
import {bookingObstacle, isOpen, type OpenLunch} from './lunch';
import {LunchFields} from './LunchFields';

type Slot = Pick<OpenLunch, 'date' | 'time'>;

const isSameSlot = (one: Slot, other: Slot): boolean => one.date === other.date && one.time === other.time;

function ChangeForm({lunch}: {lunch: OpenLunch}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const labels = useSlotLabels();
    const {token, restaurant, date, time, note, booking} = lunch;

    async function askAboutBooking(slot: Slot): Promise<InvitationChanges['booking'] | undefined> {
        if (!booking || isSameSlot(slot, lunch) || isSameSlot(slot, booking)) {
            return 'keep';
        }
        const canMove = !bookingObstacle({...lunch, ...slot}, serverNow());
        return askAboutTable<InvitationChanges['booking']>(lunch, {
            title: t('sharing.change.question'),
            message: t('sharing.table.summary', {size: booking.partySize, when: labels.slot(booking)}),
            choices: [
                ...(canMove ? [{value: 'move' as const, label: t('sharing.change.moveBooking')}] : []),
                {value: 'keep', label: t('sharing.change.keepBooking')},
                {value: 'cancel', label: t('sharing.change.cancelBooking'), destructive: true},
            ],
            cancelLabel: t('common.back'),
        });
    }

    const newNote = unsentText('invitationChange', token);
    const form = useForm({
        schema: lunchFieldsSchema,
        initialValues: {date, time, note},
        async onSubmit(changes) {
            const decision = await askAboutBooking(changes);
            if (!decision) {
                return;
            }
            await changeInvitation(token, {...changes, booking: decision});
            newNote.forget();
            if (!isSameSlot(changes, lunch)) {
                useUntoldMoves.setState({[token]: true});
            }
            navigation.back();
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('common.save')}>
            <LunchFields restaurant={restaurant} unsentNote={newNote} />
        </FormScreen>
    );
}

export default function Change({token}: {token: string}): ReactNode {
    const {t} = useTranslation();
    return (
        <QueryState query={useInvitation(token, useScreenVisible())}>
            {lunch =>
                lunch?.isHost && isOpen(lunch) ? (
                    <ChangeForm lunch={lunch} />
                ) : (
                    <EmptyState icon="calendar-xmark" title={t('sharing.change.closed')} />
                )
            }
        </QueryState>
    );
}
