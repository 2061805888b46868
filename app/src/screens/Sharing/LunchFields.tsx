import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SlotFields} from '../../components/bookings/SlotFields';
import {KeptTextField} from '../../components/forms/KeptTextField';
import type {UnsentText} from '../../components/forms/unsentText';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {Text} from '../../components/Text';
import {useLanguage} from '../../services/language';

interface Props {
    restaurant: Restaurant;
    unsentNote: UnsentText;
}

/** Where, then the `date`, `time` and `note` of the form around it. */
export function LunchFields({restaurant, unsentNote}: Props): ReactNode {
    const {t} = useTranslation();
    const language = useLanguage();
    return (
        <>
            <View style={styles.place}>
                <CuisineArtwork restaurant={restaurant} size={48} />
                <View style={styles.names}>
                    <Text variant="dish" heading={2}>
                        {restaurant.name}
                    </Text>
                    <Text variant="subtitle" color="muted">
                        {formatAddress(restaurant.address, language)}
                    </Text>
                </View>
            </View>
            <SlotFields restaurant={restaurant} />
            <KeptTextField
                name="note"
                label={t('sharing.form.note')}
                placeholder={t('sharing.form.noteExample')}
                hint={t('sharing.form.hint')}
                unsent={unsentNote}
            />
        </>
    );
}

const styles = StyleSheet.create({
    place: {flexDirection: 'row', alignItems: 'center', gap: 12},
    names: {flex: 1},
});
