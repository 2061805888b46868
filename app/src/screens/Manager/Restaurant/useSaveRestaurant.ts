import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatAddress} from '@dailymenu/core/texts/address';
import {useTranslation} from 'react-i18next';
import {createRestaurant, editRestaurant, findTwins} from '../../../queries/manager';
import {choose} from '../../../services/dialog';
import {useLanguage} from '../../../services/language';
import {useUser} from '../../../services/session';
import type {RestaurantFields} from './values';

/** Saves a new restaurant, or the `current` one. Gives undefined if the manager backs out on hearing of a twin. */
export function useSaveRestaurant(current?: Restaurant): (fields: RestaurantFields) => Promise<Restaurant | undefined> {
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
        // The manager's own twin is often the same creation, whose answer was lost.
        const choices = isOwn && !current ? (['update', 'goAhead'] as const) : (['goAhead'] as const);
        return choose({
            title: t('manager.twin.title', {name}),
            message: t(`manager.twin.${isOwn ? 'ownMessage' : 'message'}`, {address: formatAddress(address, language)}),
            choices: choices.map(value => ({value, label: t(`manager.twin.${value}`)})),
        });
    }

    return async fields => {
        const twin = await twinOf(fields);
        const choice = twin ? await askAbout(twin) : 'goAhead';
        if (!choice) {
            return undefined;
        }
        const target = choice === 'update' ? twin : current;
        if (!target) {
            return createRestaurant(fields);
        }
        // An import's "Near Lanester" is shown translated, and stays as it is stored.
        const isSameAddress = fields.address === formatAddress(target.address, language);
        return editRestaurant(target.id, isSameAddress ? {...fields, address: target.address} : fields);
    };
}
