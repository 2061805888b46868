import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import {useTastes} from '../../queries/discoveryTastes';

export function TastesRow(): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const names = useTastes().data?.cuisines.map(cuisine => t(`vocabulary.cuisine.${cuisine}`));
    return (
        <Row
            icon="thumbs-up"
            title={t('discovery.tastes.title')}
            subtitle={names && (names.join(', ') || t('discovery.tastes.none'))}
            onPress={() => push('Discovery/Tastes')}
        />
    );
}
