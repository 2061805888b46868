import type {DinerBooking} from '@dailymenu/core/api/bookings';
import {canBecome, isHeld} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingRow} from '../../components/bookings/BookingRow';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {StaleBanner} from '../../components/StaleBanner';
import {StatusLabel} from '../../components/StatusLabel';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useCancelBooking, useMyBookings} from '../../queries/bookings';
import {useNow} from '../../services/clock';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {dial} from '../../services/otherApps';

function MyBooking({booking}: {booking: DinerBooking}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const cancel = useCancelBooking();
    const now = useNow();
    const when = useSlotLabels().slot(booking);
    const {restaurant, restaurantName, replaces} = booking;
    const cancellable = canBecome(booking, 'cancelled', now);
    const hasBegun = isHeld(booking, now) && !cancellable;
    const unavailable = t('detail.unavailable.title');
    const name = restaurant?.name ?? restaurantName ?? unavailable;
    const phone = restaurant?.phone;

    async function askFirst(): Promise<void> {
        const confirmed = await confirm({
            title: t(replaces ? 'bookings.change.withdrawTitle' : 'bookings.cancel.title'),
            message: `${name}\n${replaces ? t('bookings.change.tableStands', {size: replaces.partySize}) : when}`,
            label: t(replaces ? 'bookings.change.withdraw' : 'bookings.cancel.confirm'),
            cancelLabel: t('bookings.cancel.keep'),
            destructive: true,
        });
        if (confirmed) {
            cancel.mutate(booking.id);
        }
    }

    return (
        <BookingRow
            booking={booking}
            title={name}
            subtitle={hasBegun ? t('bookings.tooLateToCancel') : undefined}
            // Neither "Accepted" nor "Pending" can be relied on there.
            status={
                !booking.isAvailable && isHeld(booking, now)
                    ? name !== unavailable && <StatusLabel tone="error" label={unavailable} />
                    : undefined
            }
            onPress={restaurant ? () => navigation.push('Restaurant/Detail', {id: restaurant.id}) : undefined}>
            {cancellable && (
                <Button
                    variant="plain"
                    label={t('bookings.cancel.button')}
                    aria-label={t('bookings.cancel.buttonFor', {name, when})}
                    busy={cancel.isPending && cancel.variables === booking.id}
                    onPress={ifOnline(askFirst)}
                />
            )}
            {hasBegun && phone ? (
                <Button variant="plain" label={t('bookings.call')} onPress={() => dial(phone)} />
            ) : null}
        </BookingRow>
    );
}

export default function Mine(): ReactNode {
    const {t} = useTranslation();
    const query = useMyBookings(useScreenVisible());
    return (
        <>
            <PagedList
                query={query}
                keyExtractor={booking => booking.id}
                renderItem={({item}) => <MyBooking booking={item} />}
                // A new booking may go first, and must not be left above the view.
                maintainVisibleContentPosition={{disabled: true}}
                empty={
                    <EmptyState
                        icon="calendar-check"
                        title={t('bookings.empty.title')}
                        message={t('bookings.empty.message')}
                    />
                }
            />
            <StaleBanner query={query} />
        </>
    );
}
