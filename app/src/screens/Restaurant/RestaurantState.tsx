import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryState} from '../../components/QueryState';
import {useNavigation} from '../../navigation/useNavigation';
import type {KnownRestaurant, RestaurantQuery} from '../../queries/restaurant';

interface Props {
    query: RestaurantQuery;
    children: (known: KnownRestaurant) => ReactNode;
}

/** QueryState for a restaurant, which may also be unknown, hidden or closed. */
export function RestaurantState({query, children}: Props): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const unavailable = (
        <EmptyState icon="store-slash" title={t('detail.unavailable.title')} message={t('detail.unavailable.message')}>
            <Button variant="secondary" label={t('common.goBack')} onPress={navigation.back} />
        </EmptyState>
    );
    return <QueryState query={query}>{known => (known ? children(known) : unavailable)}</QueryState>;
}
