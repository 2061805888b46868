import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {openScreen, useNavigation} from '../../navigation/useNavigation';
import {ApiError, messageOf} from '../../services/apiError';
import {useNow} from '../../services/clock';
import {ifOnline} from '../../services/ifOnline';
import {translator} from '../../services/language';
import {dial} from '../../services/otherApps';
import {showToast} from '../../services/toast';
import {bookTable} from './bookTable';
import {bookingFits, bookingObstacle, needsAnotherPlace, type OpenLunch} from './lunch';
import {notesOf} from './notes';
import {shareInvitation} from './shareInvitation';

function explainRefusal(error: Error): void {
    const code = error instanceof ApiError && error.code;
    const toBookings = {label: translator.t('bookings.title'), onPress: () => openScreen('Bookings/Mine')};
    showToast(messageOf(error), code === 'duplicateBooking' || code === 'alreadyBooked' ? toBookings : undefined);
}

/** Share again and, until there is a table that fits, the way to get one. */
export function HostBar({lunch}: {lunch: OpenLunch}): ReactNode {
    const {t} = useTranslation();
    const obstacle = bookingObstacle(lunch, useNow());
    const navigation = useNavigation();
    const request = useMutation({mutationFn: () => bookTable(lunch), onError: explainRefusal, meta: {silent: true}});
    const {headcount, booking} = lunch;
    const {phone} = lunch.restaurant;

    function book(): void {
        return notesOf(lunch).length > 0 ? navigation.push('Sharing/Book', {token: lunch.token}) : request.mutate();
    }

    const getTable = obstacle
        ? phone && {label: t('detail.call'), onPress: () => dial(phone)}
        : {
              label: (lunch.bookingChange ?? booking)?.timeDiffers
                  ? t('sharing.table.move')
                  : t('sharing.table.book', {size: headcount}),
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
                <Button
                    {...next}
                    variant={sharingComesFirst || needsAnotherPlace(lunch) ? 'secondary' : 'primary'}
                    style={styles.half}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 8},
    half: {flex: 1, paddingHorizontal: 8},
});
