import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {capitalised} from '@dailymenu/core/format';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewProps} from 'react-native';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {DayLine} from '../../components/forms/DayLine';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {PlannedMenus} from '../../queries/manager';
import {makeStyles, RADIUS} from '../../styles/theme';
import {menuDraftKey, useDrafts} from './drafts';
import {dayState, menuOn} from './plannedDays';

const COLORS = {unsent: 'warning', draft: 'warning', published: 'success', hidden: 'error', closed: 'muted'} as const;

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

    function tile(date: string, onLayout: ViewProps['onLayout']): ReactNode {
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
                onLayout={onLayout}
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
        <DayLine label={label} dates={dates} selected={selected}>
            {tile}
        </DayLine>
    );
}

const useStyles = makeStyles(({colors}) => ({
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
