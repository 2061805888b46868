import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useRestaurant, type KnownRestaurant} from '../../queries/restaurant';
import {useUser} from '../../services/session';
import {RestaurantState} from '../Restaurant/RestaurantState';

/** Opens an editor on a restaurant as soon as it is known, offline too, if the user manages it. */
export function Owned({id, children}: {id: string; children: (known: KnownRestaurant) => ReactNode}): ReactNode {
    const {t} = useTranslation();
    const user = useUser();
    return (
        <RestaurantState query={useRestaurant(id)}>
            {known =>
                known.restaurant.ownerId === user.id ? (
                    children(known)
                ) : (
                    <EmptyState icon="lock" title={t('manager.notYours')} />
                )
            }
        </RestaurantState>
    );
}
