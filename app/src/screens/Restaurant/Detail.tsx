import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {StaleBanner} from '../../components/StaleBanner';
import {useTopBar} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useRestaurant} from '../../queries/restaurant';
import {useToday} from '../../services/clock';
import {DetailBody} from './DetailBody';
import {RestaurantState} from './RestaurantState';

/** With a later `date`, it shows that day's menu for as long as there is one. */
export default function Detail({id, date}: {id: string; date?: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const query = useRestaurant(id);
    useTopBar({title: query.data?.restaurant.name});
    // The top bar answers the tap at once, and the body follows.
    if (!useDeferredValue(true, false)) {
        return null;
    }
    const upcoming = query.data?.upcomingMenus;
    const menu = upcoming?.find(each => each.date === date);
    const toToday = (
        <Row
            icon="calendar-day"
            title={t('detail.seeToday')}
            onPress={() => navigation.replace('Restaurant/Detail', {id})}
        />
    );
    const laterDay = date && date > today && (menu || !upcoming) ? {date, menu, top: toToday} : undefined;
    return (
        <RestaurantState query={query}>
            {known => (
                <DetailBody
                    {...known}
                    {...laterDay}
                    loading={query.fetchStatus === 'fetching'}
                    notice={<StaleBanner query={query} />}
                />
            )}
        </RestaurantState>
    );
}
