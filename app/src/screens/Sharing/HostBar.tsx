import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {shareInvitation} from '../../components/sharing/messages';
import {openScreen} from '../../navigation/useNavigation';
import {useBookHeadcount} from '../../queries/invitations';
import {ApiError, messageOf} from '../../services/apiError';
import {useNow} from '../../services/clock';
import {choose} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {dial} from '../../services/otherApps';
import {showToast} from '../../services/toast';
import {bookingFits, bookingObstacle, type OpenLunch} from './lunch';

/** Share again and, until there is a table that fits, the way to get one. */
export function HostBar({lunch}: {lunch: OpenLunch}): ReactNode {
    const {t} = useTranslation();
    const obstacle = bookingObstacle(lunch, useNow());
    const request = useBookHeadcount(lunch.token);
    const {headcount, booking} = lunch;
    const {phone} = lunch.restaurant;

    async function explainRefusal(error: Error): Promise<void> {
        const code = error instanceof ApiError && error.code;
        if (code === 'otherTable') {
            const otherTable = await choose({
                title: t('bookings.change.question'),
                message: error.message,
                choices: [
                    {value: 'change', label: t('sharing.table.otherChange')},
                    {value: 'keep', label: t('sharing.table.otherKeep')},
                ],
            });
            return otherTable && book(otherTable);
        }
        const toBookings = {label: t('bookings.title'), onPress: () => openScreen('Bookings/Mine')};
        showToast(messageOf(error), code === 'duplicateBooking' || code === 'alreadyBooked' ? toBookings : undefined);
    }

    function book(otherTable?: 'change' | 'keep'): void {
        request.mutate(
            {otherTable},
            {
                onSuccess: booked =>
                    (booked.bookingChange ?? booked.booking)?.id !== booking?.id &&
                    showToast(t('bookings.request.sent')),
                onError: explainRefusal,
            },
        );
    }

    const getTable = obstacle
        ? phone && {label: t('detail.call'), onPress: () => dial(phone)}
        : {
              label: (lunch.bookingChange ?? booking)?.timeDiffers
                  ? t('sharing.table.move')
                  : t('sharing.table.book', {size: headcount}),
              busy: request.isPending,
              onPress: ifOnline(() => book()),
          };
    const next = !bookingFits(lunch) && getTable;
    const sharingComesFirst = headcount === 1 && !booking;
    return (
        <View style={styles.bar}>
            <Button
                label={t('sharing.shareAgain')}
                variant={sharingComesFirst ? 'primary' : 'secondary'}
                onPress={() => shareInvitation(lunch)}
                style={styles.half}
            />
            {next ? (
                <Button {...next} variant={sharingComesFirst ? 'secondary' : 'primary'} style={styles.half} />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 8},
    half: {flex: 1, paddingHorizontal: 8},
});
