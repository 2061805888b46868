import {formatDate, formatDistance, formatNumber, formatPrice} from '@dailymenu/core/format';
import {useMemo} from 'react';
import {useLanguage} from '../services/language';

interface Format {
    price(euros: number): string;
    number(value: number): string;
    distance(metres: number): string;
    date(date: string, length?: 'long' | 'short'): string;
}

export function useFormat(): Format {
    const language = useLanguage();
    return useMemo(
        () => ({
            price: euros => formatPrice(euros, language),
            number: value => formatNumber(value, language),
            distance: metres => formatDistance(metres, language),
            date: (date, length) => formatDate(date, language, length),
        }),
        [language],
    );
}
