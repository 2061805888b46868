import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatCoordinates} from '@dailymenu/core/coordinates';
import {isInFrance} from '@dailymenu/core/france';
import {formatAddress} from '@dailymenu/core/texts/address';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '../../../navigation/useNavigation';
import {createRestaurant, editRestaurant, findTwins} from '../../../queries/manager';
import {ApiError} from '../../../services/apiError';
import {choose, confirm} from '../../../services/dialog';
import {useLanguage} from '../../../services/language';
import {useUser} from '../../../services/session';
import {restaurantChanges, type RestaurantFields, type RestaurantValues} from './values';

type Save = (fields: RestaurantFields, changed: Partial<RestaurantValues>) => Promise<Restaurant | undefined>;

/** Saves a new restaurant, or the `current` one. Gives undefined if the manager backs out at a question. */
export function useSaveRestaurant(current?: Restaurant): Save {
    const {t} = useTranslation();
    const language = useLanguage();
    const user = useUser();
    const navigation = useNavigation();

    async function twinsOf(fields: RestaurantFields): Promise<Restaurant[]> {
        const isSamePlace = current?.name === fields.name && current.lat === fields.lat && current.lon === fields.lon;
        return isSamePlace ? [] : (await findTwins(fields.name, fields)).filter(({id}) => id !== current?.id);
    }

    function askAboutOwn({name, address}: Restaurant): Promise<'update' | 'goAhead' | undefined> {
        const choices = current ? (['goAhead'] as const) : (['update', 'goAhead'] as const);
        return choose({
            title: t('manager.twin.title', {name}),
            message: t('manager.twin.ownMessage', {address: formatAddress(address, language)}),
            choices: choices.map(value => ({value, label: t(`manager.twin.${value}`)})),
        });
    }

    async function offerClaim({id, name, address}: Restaurant): Promise<undefined> {
        const message = t('manager.twin.message', {address: formatAddress(address, language)});
        if (await confirm({title: t('manager.twin.title', {name}), message, label: t('moderation.claim.action')})) {
            navigation.push('Moderation/Claim', {id});
        }
    }

    function confirmAbroad(fields: RestaurantFields): Promise<boolean> {
        return confirm({
            title: t('manager.doubt.abroadTitle'),
            message: t('manager.doubt.abroadMessage', {coordinates: formatCoordinates(fields)}),
            label: t('manager.doubt.save'),
            cancelLabel: t('manager.doubt.correct'),
        });
    }

    return async (fields, changed) => {
        if (changed.position && !isInFrance(fields) && !(await confirmAbroad(fields))) {
            return undefined;
        }
        const twins = await twinsOf(fields);
        const own = twins.find(({ownerId}) => ownerId === user.id);
        const theirs = twins.find(({ownerId}) => ownerId !== user.id);
        const choice = own ? await askAboutOwn(own) : 'goAhead';
        if (!choice) {
            return undefined;
        }
        const target = choice === 'update' ? own : current;
        const saving = target
            ? editRestaurant(target.id, restaurantChanges(fields, changed, current?.defaulted))
            : createRestaurant(fields);
        // The server decides whether somebody else's twin stands in the way.
        return saving.catch(error =>
            theirs && error instanceof ApiError && error.code === 'twin' ? offerClaim(theirs) : Promise.reject(error),
        );
    };
}
