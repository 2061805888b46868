import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import {useOtherRestaurantCount} from '../../queries/restaurantSearch';

/** Ends the list, and leads to the restaurants that have no menu. */
export function OthersRow({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const count = useOtherRestaurantCount(search);
    return (
        count > 0 && (
            <Row
                icon="store"
                title={t('nearby.others.title')}
                subtitle={t('nearby.others.count', {count})}
                onPress={() => push('Nearby/Others')}
            />
        )
    );
}
