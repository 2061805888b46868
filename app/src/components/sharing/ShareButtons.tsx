import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '../../navigation/useNavigation';
import {IconButton} from '../IconButton';
import {shareRestaurant} from './messages';

export function ShareButton({restaurant, menu}: {restaurant: Restaurant; menu: Menu | null}): ReactNode {
    const {t} = useTranslation();
    return (
        <IconButton
            icon="arrow-up-from-bracket"
            size={18}
            color="muted"
            label={t('sharing.shareNamed', {name: restaurant.name})}
            onPress={() => shareRestaurant(restaurant, menu)}
        />
    );
}

/** `date` is the day of the menu beside it. */
export function InviteButton({
    restaurant,
    date,
}: {
    restaurant: Pick<Restaurant, 'id' | 'name'>;
    date?: string;
}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="user-plus"
            size={18}
            color="muted"
            label={t('sharing.inviteNamed', {name: restaurant.name})}
            onPress={() => navigation.push('Sharing/Invite', {restaurantId: restaurant.id, date})}
        />
    );
}
