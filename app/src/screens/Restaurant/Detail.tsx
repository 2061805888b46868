import type {ReactNode} from 'react';
import {StaleBanner} from '../../components/StaleBanner';
import {useTopBar} from '../../navigation/screenContext';
import {useRestaurant} from '../../queries/restaurant';
import {DetailBody} from './DetailBody';
import {RestaurantState} from './RestaurantState';

export default function Detail({id}: {id: string}): ReactNode {
    const query = useRestaurant(id);
    useTopBar({title: query.data?.restaurant.name});
    return (
        <RestaurantState query={query}>
            {known => (
                <DetailBody
                    {...known}
                    loading={query.fetchStatus === 'fetching'}
                    notice={<StaleBanner query={query} />}
                />
            )}
        </RestaurantState>
    );
}
