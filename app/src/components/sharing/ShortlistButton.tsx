import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useColors} from '../../styles/theme';
import {IconButton} from '../IconButton';
import {addToShortlist, removeFromShortlist, useShortlist, type Place} from './shortlist';

/** Puts a place among those to vote on, or takes it out. `date` is the day of the menu beside it. */
export function ShortlistButton({restaurant, date}: {restaurant: Place; date?: string}): ReactNode {
    const {t} = useTranslation();
    const colors = useColors();
    const on = useShortlist().places.some(({id}) => id === restaurant.id);
    return (
        <IconButton
            role="checkbox"
            aria-checked={on}
            label={t('vote.addNamed', {name: restaurant.name})}
            icon="check-to-slot"
            size={18}
            color={on ? 'primary' : 'muted'}
            style={on && {backgroundColor: colors.primaryTint}}
            onPress={() => (on ? removeFromShortlist(restaurant.id) : addToShortlist(restaurant, date))}
        />
    );
}
