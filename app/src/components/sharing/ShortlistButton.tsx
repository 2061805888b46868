import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../styles/theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {addToShortlist, removeFromShortlist, useShortlist, type Place} from './shortlist';

/** Puts a place among those to vote on, or takes it out. `date` is the day of the menu beside it. */
export function ShortlistButton({restaurant, date}: {restaurant: Place; date?: string}): ReactNode {
    const {t} = useTranslation();
    const colors = useColors();
    const on = useShortlist().places.some(({id}) => id === restaurant.id);
    return (
        <Touchable
            role="checkbox"
            aria-checked={on}
            aria-label={t('vote.addNamed', {name: restaurant.name})}
            feedback="dim"
            style={styles.centred}
            onPress={() => (on ? removeFromShortlist(restaurant.id) : addToShortlist(restaurant, date))}>
            <View style={[styles.centred, styles.disc, on && {backgroundColor: colors.primary}]}>
                <Icon name="check-to-slot" size={on ? 14 : 18} color={on ? 'onPrimary' : 'muted'} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    centred: {alignItems: 'center', justifyContent: 'center'},
    // Smaller than the target, which on a card reaches over the price.
    disc: {width: 28, height: 28, borderRadius: 14},
});
