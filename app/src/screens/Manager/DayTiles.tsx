import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {capitalised} from '@dailymenu/core/format';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {PlannedMenus} from '../../queries/manager';
import {GUTTER, makeStyles, RADIUS} from '../../styles/theme';
import {menuDraftKey, useDrafts} from './drafts';
import {dayState, menuOn} from './plannedDays';

const COLORS = {unsent: 'warning', draft: 'warning', published: 'success', hidden: 'error', closed: 'muted'} as const;
/** Enough to show that there are earlier days. */
const DAY_BEFORE_WIDTH = 64;

interface Props {
    label: string;
    restaurant: Restaurant;
    planned: PlannedMenus | undefined;
    dates: string[];
    /** Makes the days radio buttons. */
    selected?: string;
    onPress: (date: string) => void;
}

/** Days on one line that scrolls, each with the state of its menu. */
export function DayTiles({label, restaurant, planned, dates, selected, onPress}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const labels = useSlotLabels();
    const drafts = useDrafts();
    const [preset] = useState(selected);
    const scroller = useRef<ScrollView>(null);
    const reveal = (x: number): void =>
        scroller.current?.scrollTo({x: Math.max(0, x - DAY_BEFORE_WIDTH), animated: false});

    function tile(date: string): ReactNode {
        const day = capitalised(labels.day(date));
        const state =
            menuDraftKey(restaurant.id, date) in drafts ? 'unsent' : dayState(restaurant, date, menuOn(planned, date));
        const caption = state && t(`manager.day.${state}`);
        return (
            <Touchable
                key={date}
                {...(selected && {role: 'radio', 'aria-checked': date === selected})}
                aria-label={caption ? t('manager.day.named', {day, state: caption}) : day}
                feedback="dim"
                onLayout={date === preset ? event => reveal(event.nativeEvent.layout.x) : undefined}
                onPress={() => onPress(date)}
                style={[styles.tile, date === selected && styles.selected]}>
                <Text variant="subtitle" color={date === selected ? 'primary' : 'text'} style={styles.day}>
                    {day}
                </Text>
                <Text variant="caption" color={state ? COLORS[state] : 'muted'}>
                    {caption ?? '–'}
                </Text>
            </Touchable>
        );
    }

    return (
        <ScrollView ref={scroller} horizontal keyboardShouldPersistTaps="handled" style={styles.scroller}>
            <View role={selected ? 'radiogroup' : 'group'} aria-label={label} style={styles.days}>
                {dates.map(tile)}
            </View>
        </ScrollView>
    );
}

const useStyles = makeStyles(({colors}) => ({
    scroller: {flexGrow: 0, marginHorizontal: -GUTTER},
    days: {flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER},
    tile: {
        alignItems: 'center',
        minWidth: 96,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: colors.fill,
        backgroundColor: colors.fill,
    },
    selected: {backgroundColor: colors.primaryTint, borderColor: colors.primary},
    day: {fontWeight: '500'},
}));
