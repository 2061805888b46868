import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../components/useFormat';
import type {NearbyList} from '../../queries/nearby';
import {useToday} from '../../services/clock';

/** Says why the list is not fresh, when it dates from, and whether menus may be missing. */
export function TroubleBanner({list: {listing, staleBecause, query}}: {list: NearbyList}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    if (!listing || !staleBecause) {
        return null;
    }
    const {date, readOn = today, time, items, total} = listing;
    const sentences = [
        t(`nearby.trouble.${staleBecause}`),
        date < today
            ? t('nearby.trouble.otherDay', {date: format.date(date), time})
            : t(readOn === today ? 'nearby.trouble.asOf' : 'nearby.trouble.asOfDay', {date: format.date(readOn), time}),
        total !== items.length && t('nearby.trouble.partial'),
    ];
    return (
        <Banner
            tone="warning"
            icon={staleBecause === 'offline' ? 'plane' : undefined}
            message={sentences.filter(Boolean).join(' ')}
            action={staleBecause === 'failed' ? {label: t('common.retry'), onPress: () => query.refetch()} : undefined}
        />
    );
}
