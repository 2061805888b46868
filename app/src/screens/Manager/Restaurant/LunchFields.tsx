import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {priceBandSigns} from '@dailymenu/core/money';
import {WEEKDAYS} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {DateField} from '../../../components/forms/DateField';
import {TextField} from '../../../components/forms/TextField';
import {TimeField} from '../../../components/forms/TimeField';

const PRICE_BANDS = [1, 2, 3, 4];

/** What lunch costs, and when it is served. A value that an import guessed asks to be confirmed. */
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
            <ChoiceField
                multiple
                name="lunchDays"
                label={t('manager.restaurant.lunchDays')}
                hint={t('manager.restaurant.lunchDaysHint')}
                choices={WEEKDAYS.map(value => ({value, label: t(`vocabulary.weekday.${value}`)}))}
            />
            <TimeField name="lunchOpen" label={marked('lunchHours', t('manager.restaurant.lunchOpen'))} />
            <TimeField name="lunchClose" label={marked('lunchHours', t('manager.restaurant.lunchClose'))} />
            <TextField
                name="avgLunchMinutes"
                label={marked('avgLunchMinutes', t('manager.restaurant.minutes'))}
                hint={t('manager.restaurant.minutesHint')}
                inputMode="numeric"
            />
            <DateField
                name="closedUntil"
                label={t('manager.restaurant.closedUntil')}
                hint={t('manager.restaurant.closedUntilHint')}
            />
        </>
    );
}
