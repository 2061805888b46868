import type {DinerBooking} from '@dailymenu/core/api/bookings';
import {canBecome} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingRow} from '../../components/bookings/BookingRow';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {StaleBanner} from '../../components/StaleBanner';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useCancelBooking, useMyBookings} from '../../queries/bookings';
import {useNow} from '../../services/clock';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';

function MyBooking({booking}: {booking: DinerBooking}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const cancel = useCancelBooking();
    const cancellable = canBecome(booking, 'cancelled', useNow());
    const when = useSlotLabels().slot(booking);
    const {restaurant} = booking;
    const name = restaurant?.name ?? t('detail.unavailable.title');

    async function askFirst(): Promise<void> {
        const confirmed = await confirm({
            title: t('bookings.cancel.title'),
            message: `${name}\n${when}`,
            label: t('bookings.cancel.confirm'),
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
