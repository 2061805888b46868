import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {minutesOfDay, parisTime} from '@dailymenu/core/parisTime';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNow, useToday} from '../../services/clock';
import {Text} from '../Text';

/** Service is about to end when less than this would be left on arrival. */
const ENDING_MINUTES = 30;

interface Props {
    restaurant: Restaurant;
    /** The menu's day. Any but today gets no notice. */
    date: string;
    walkMinutes?: number;
}

/** Says when lunch service is about to end, or has ended. */
export function ServiceNotice({restaurant: {lunchClose, defaulted}, date, walkMinutes = 0}: Props): ReactNode {
    const {t} = useTranslation();
    const now = useNow();
    const left = useMemo(() => minutesOfDay(lunchClose) - minutesOfDay(parisTime(now)), [lunchClose, now]);
    if (date !== useToday() || defaulted.includes('lunchHours') || left - walkMinutes > ENDING_MINUTES) {
        return null;
    }
    return (
        <Text variant="caption" color={left > 0 ? 'warning' : 'error'} style={styles.notice}>
            {t(left > 0 ? 'nearby.card.serviceEnds' : 'nearby.card.serviceEnded', {time: lunchClose})}
        </Text>
    );
}

const styles = StyleSheet.create({notice: {fontWeight: '600'}});
