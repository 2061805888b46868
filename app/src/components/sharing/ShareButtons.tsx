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

export function InviteButton({restaurant}: {restaurant: Pick<Restaurant, 'id' | 'name'>}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon="user-plus"
            size={18}
            color="muted"
            label={t('sharing.inviteNamed', {name: restaurant.name})}
            onPress={() => navigation.push('Sharing/Invite', {restaurantId: restaurant.id})}
        />
    );
}
