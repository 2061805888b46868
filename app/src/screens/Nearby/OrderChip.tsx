import {LIST_ORDERS} from '@dailymenu/core/searchChoices';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {setListOrder, useListOrder} from '../../queries/search';
import {choose} from '../../services/dialog';

export function OrderChip(): ReactNode {
    const {t} = useTranslation();
    const order = useListOrder();
    const name = t(`nearby.order.${order}`);

    async function ask(): Promise<void> {
        const choices = LIST_ORDERS.map(value => ({value, label: t(`nearby.order.${value}`)}));
        setListOrder((await choose({title: t('nearby.order.current', {name}), choices})) ?? order);
    }

    return (
        <Chip
            role="button"
            icon="arrow-down-short-wide"
            selected={order !== 'distance'}
            label={order === 'distance' ? t('nearby.order.title') : name}
            aria-label={t('nearby.order.current', {name})}
            onPress={ask}
        />
    );
}
