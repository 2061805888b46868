import {useCallback} from 'react';
import {useNavigation} from '../../navigation/useNavigation';

/** Opens Detail on the searched day. */
export function useOpenRestaurant(date: string | undefined): (id: string) => void {
    const {push} = useNavigation();
    return useCallback(id => push('Restaurant/Detail', date ? {id, date} : {id}), [push, date]);
}
