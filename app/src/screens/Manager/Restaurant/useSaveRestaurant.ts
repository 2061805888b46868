import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatCoordinates} from '@dailymenu/core/coordinates';
import {isInFrance} from '@dailymenu/core/france';
import {formatAddress} from '@dailymenu/core/texts/address';
import {useTranslation} from 'react-i18next';
import {createRestaurant, editRestaurant, findTwins} from '../../../queries/manager';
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

    async function twinOf(fields: RestaurantFields): Promise<Restaurant | undefined> {
        const isSamePlace = current?.name === fields.name && current.lat === fields.lat && current.lon === fields.lon;
        const twins = isSamePlace ? [] : (await findTwins(fields.name, fields)).filter(({id}) => id !== current?.id);
        return twins.find(({ownerId}) => ownerId === user.id) ?? twins[0];
    }

    function askAbout({name, address, ownerId}: Restaurant): Promise<'update' | 'goAhead' | undefined> {
        const isOwn = ownerId === user.id;
        const choices = isOwn && !current ? (['update', 'goAhead'] as const) : (['goAhead'] as const);
        return choose({
            title: t('manager.twin.title', {name}),
            message: t(`manager.twin.${isOwn ? 'ownMessage' : 'message'}`, {address: formatAddress(address, language)}),
            choices: choices.map(value => ({value, label: t(`manager.twin.${value}`)})),
        });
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
        const twin = await twinOf(fields);
        const choice = twin ? await askAbout(twin) : 'goAhead';
        if (!choice) {
            return undefined;
        }
        const target = choice === 'update' ? twin : current;
        return target
            ? editRestaurant(target.id, restaurantChanges(fields, changed, current?.defaulted))
            : createRestaurant(fields);
    };
}
