import {parisTime} from '@dailymenu/core/parisTime';
import {isPublic} from '@dailymenu/core/visibility';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {loadScreen} from '../../navigation/loadScreen';
import {useNavigation} from '../../navigation/useNavigation';
import {useMyRestaurants, usePlannedMenus} from '../../queries/manager';
import {useNow, useToday} from '../../services/clock';
import {useUser} from '../../services/session';
import {awaitsMenu} from './plannedDays';

function RowToEditor({id, name}: {id: string; name: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    // Fetched ahead, so that the editor opens at once, and offline.
    usePlannedMenus(id);
    useEffect(() => void Promise.allSettled([loadScreen('Manager/Menu')]), []);
    return (
        <Row
            icon="store"
            title={t('manager.dashboard.post')}
            subtitle={name}
            onPress={() => navigation.push('Manager/Menu', {restaurantId: id})}
        />
    );
}

function RowIfDue(): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const time = parisTime(useNow());
    const {pages = []} = useMyRestaurants('').data ?? {};
    const due = pages
        .flatMap(page => (page.date === today ? page.items : []))
        .filter(
            ({restaurant, menu}) =>
                restaurant.claimed &&
                isPublic(restaurant) &&
                time < restaurant.lunchClose &&
                awaitsMenu(restaurant, today, menu),
        );
    if (due.length > 1) {
        return (
            <Row
                icon="store"
                title={t('manager.dashboard.post')}
                subtitle={t('manager.dashboard.notPosted', {count: due.length})}
                onPress={() => navigation.push('Manager/Dashboard')}
            />
        );
    }
    return due[0] && <RowToEditor id={due[0].restaurant.id} name={due[0].restaurant.name} />;
}

/** For Nearby: leads a manager to today's menu, on an open day, until it is posted or lunch is over. */
export function PostMenuRow(): ReactNode {
    return useUser().roles.includes('manager') && <RowIfDue />;
}
