import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {shareInvitation} from '../../components/sharing/messages';
import {openScreen} from '../../navigation/useNavigation';
import {useBookHeadcount} from '../../queries/invitations';
import {ApiError} from '../../services/apiError';
import {useNow} from '../../services/clock';
import {confirm} from '../../services/dialog';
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

    const givesUpTable = (): Promise<boolean> =>
        confirm({
            title: t('sharing.table.replaceQuestion'),
            message: t('sharing.table.replaceDetail'),
            label: t('sharing.table.replace'),
        });

    function leadToOwnRequest(error: Error): void {
        if (error instanceof ApiError && error.code === 'duplicateBooking') {
            showToast(error.message, {label: t('bookings.title'), onPress: () => openScreen('Bookings/Mine')});
        }
    }

    async function book(): Promise<void> {
        if (booking?.status !== 'accepted' || (await givesUpTable())) {
            request.mutate(undefined, {
                onSuccess: () => showToast(t('bookings.request.sent')),
                onError: leadToOwnRequest,
            });
        }
    }

    const getTable = obstacle
        ? phone && {label: t('detail.call'), onPress: () => dial(phone)}
        : {
              label: booking?.timeDiffers ? t('sharing.table.move') : t('sharing.table.book', {size: headcount}),
              busy: request.isPending,
              onPress: ifOnline(book),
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
