import {restaurantInputSchema, type Restaurant, type RestaurantChanges} from '@dailymenu/core/api/restaurants';
import type {Position} from '@dailymenu/core/distance';
import {formatPhone} from '@dailymenu/core/phone';
import {formatAddress} from '@dailymenu/core/texts/address';
import {because} from '@dailymenu/core/validation';
import type {Language, Weekday} from '@dailymenu/core/vocabulary';
import {z} from 'zod';
import {NO_PHOTO_CHANGES, type PhotoChanges} from '../../../queries/managerPhotos';

export interface Placement extends Position {
    /** One that comes from the address, or its street, no longer holds once the address is retyped. */
    from: 'address' | 'street' | 'manager';
}

/** A restaurant as it is typed. */
export interface RestaurantValues extends Pick<
    Restaurant,
    | 'name'
    | 'address'
    | 'cuisines'
    | 'atmospheres'
    | 'priceBand'
    | 'lunchOpen'
    | 'lunchClose'
    | 'closedUntil'
    | 'services'
> {
    position: Placement | null;
    phone: string;
    avgLunchMinutes: string;
    lunchDays: Weekday[];
    photos: PhotoChanges;
}

export const NEW_RESTAURANT: RestaurantValues = {
    name: '',
    address: '',
    position: null,
    phone: '',
    cuisines: [],
    atmospheres: [],
    priceBand: 2,
    avgLunchMinutes: '40',
    lunchOpen: '12:00',
    lunchClose: '14:00',
    lunchDays: [],
    closedUntil: null,
    services: [],
    photos: NO_PHOTO_CHANGES,
};

export function restaurantValues(restaurant: Restaurant, language: Language, today: string): RestaurantValues {
    const {name, lat, lon, phone, cuisines, atmospheres, priceBand, lunchOpen, lunchClose, closedUntil} = restaurant;
    return {
        name,
        address: formatAddress(restaurant.address, language),
        position: {lat, lon, from: 'address'},
        phone: phone ? formatPhone(phone) : '',
        cuisines,
        atmospheres,
        priceBand,
        avgLunchMinutes: String(restaurant.avgLunchMinutes),
        lunchOpen,
        lunchClose,
        lunchDays: restaurant.lunchDays ?? [],
        closedUntil: closedUntil !== null && closedUntil >= today ? closedUntil : null,
        services: restaurant.services,
        photos: NO_PHOTO_CHANGES,
    };
}

/** The server's rules. The position is always given, so that the manager has seen where diners will be sent. */
export const restaurantFormSchema = restaurantInputSchema
    .and(z.object({position: z.object({lat: z.number(), lon: z.number()}, because('manager.place.needed'))}))
    .transform(({position, ...fields}) => ({...fields, ...position}));

export type RestaurantFields = z.output<typeof restaurantFormSchema>;

export function restaurantInput(values: RestaurantValues): object {
    return {
        ...values,
        avgLunchMinutes: Number(values.avgLunchMinutes),
        lunchDays: values.lunchDays.length > 0 ? values.lunchDays : null,
    };
}

/** What an edit sends: the fields that were `changed`, and the guessed ones, which saving confirms. */
export function restaurantChanges(
    fields: RestaurantFields,
    changed: Partial<RestaurantValues>,
    defaulted: Restaurant['defaulted'] = [],
): RestaurantChanges {
    const names: string[] = [
        ...Object.keys(changed),
        // Without a position, the server would look a new address up.
        ...('address' in changed || 'position' in changed ? ['lat', 'lon'] : []),
        ...defaulted.flatMap(name => (name === 'lunchHours' ? ['lunchOpen', 'lunchClose'] : name)),
    ];
    return Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)));
}
