import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {priceBandSigns} from '@dailymenu/core/money';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {TimeField} from '../../../components/forms/TimeField';
import {TextField} from '../../../components/forms/TextField';

const PRICE_BANDS = [1, 2, 3, 4];

/** The fields that an import may have guessed, which then ask to be confirmed. */
export function LunchFields({defaulted}: Pick<Restaurant, 'defaulted'>): ReactNode {
    const {t} = useTranslation();
    const marked = (field: Restaurant['defaulted'][number], label: string): string =>
        defaulted.includes(field) ? t('manager.restaurant.toConfirm', {label}) : label;
    return (
        <>
            <ChoiceField
                name="priceBand"
                label={marked('priceBand', t('manager.restaurant.priceBand'))}
                choices={PRICE_BANDS.map(value => ({value, label: priceBandSigns(value)}))}
            />
            <TimeField name="lunchOpen" label={marked('lunchHours', t('manager.restaurant.lunchOpen'))} />
            <TimeField name="lunchClose" label={marked('lunchHours', t('manager.restaurant.lunchClose'))} />
            <TextField
                name="avgLunchMinutes"
                label={marked('avgLunchMinutes', t('manager.restaurant.minutes'))}
                hint={t('manager.restaurant.minutesHint')}
                inputMode="numeric"
            />
        </>
    );
}
