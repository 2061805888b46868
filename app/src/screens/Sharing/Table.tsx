import type {Invitation} from '@dailymenu/core/api/invitations';
import {PARTY_SIZE} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {BookingStatusLabel} from '../../components/bookings/BookingStatusLabel';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import {useNow} from '../../services/clock';
import {bookingFits, bookingObstacle, isOpen, type OpenLunch} from './lunch';
import {RunnerUpRow} from './Vote/Outcome';

/** What stands between the lunch and a table that fits it. */
function TableNotices({lunch}: {lunch: OpenLunch}): ReactNode {
    const {t} = useTranslation();
    const obstacle = bookingObstacle(lunch, useNow());
    const {bookingDeclined, bookingNotConfirmed, headcount, isHost, restaurant} = lunch;
    const booking = lunch.bookingChange ?? lunch.booking;
    const mismatch = [
        booking?.sizeDiffers && t('sharing.table.sizeDiffers', {size: booking.partySize, count: headcount}),
        booking?.timeDiffers && t('sharing.table.timeDiffers'),
    ].filter(Boolean);
    const advice = obstacle && [
        t(`sharing.table.${obstacle}`, {headcount, max: PARTY_SIZE.max}),
        restaurant.phone && t('sharing.table.callThem'),
    ];
    return (
        <>
            {mismatch.length > 0 && <Banner tone="warning" message={mismatch.join(' ')} />}
            {bookingDeclined && (
                <Banner tone="error" message={t(booking ? 'sharing.table.changeDeclined' : 'sharing.table.declined')} />
            )}
            {bookingNotConfirmed && <Banner tone="warning" message={t('sharing.table.notConfirmed')} />}
            {isHost && advice && !bookingFits(lunch) && (
                <Banner tone="info" message={advice.filter(Boolean).join(' ')} />
            )}
        </>
    );
}

/** The lunch's one live booking. The host goes through it to My bookings, where it can be cancelled. */
export function Table({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const labels = useSlotLabels();
    const {booking, bookingChange, isHost} = lunch;
    const isShown = lunch.status !== 'past' && (isHost || isOpen(lunch));
    const open = isHost ? () => navigation.push('Bookings/Mine') : undefined;
    return (
        <>
            {isShown && booking && (
                <Row
                    icon="chair"
                    title={t('sharing.table.for', {size: booking.partySize})}
                    subtitle={labels.slot(booking)}
                    aside={lunch.restaurant && <BookingStatusLabel booking={booking} />}
                    onPress={open}
                />
            )}
            {isShown && booking && bookingChange && (
                <Row
                    icon="arrows-rotate"
                    title={labels.change(booking, bookingChange)}
                    aside={lunch.restaurant && <BookingStatusLabel booking={bookingChange} />}
                    onPress={open}
                />
            )}
            {isOpen(lunch) && <TableNotices lunch={lunch} />}
            <RunnerUpRow lunch={lunch} />
        </>
    );
}
