import type {Search} from '@dailymenu/core/api/nearby';
import {addDays} from '@dailymenu/core/parisTime';
import {SEARCH_DAYS_AHEAD} from '@dailymenu/core/searchChoices';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {DayLine} from '../../components/forms/DayLine';
import {setSearchDay} from '../../queries/search';
import {useSearchCounts} from '../../queries/searchCounts';
import {useToday} from '../../services/clock';
import {GUTTER} from '../../styles/theme';
import {useDayName} from './useDayName';

/** Today and the week ahead, each with the menus that it would give. */
export function DayBar({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useDayName();
    const {counts, current} = useSearchCounts(search);
    const selected = search.date ?? today;
    const dates = Array.from({length: SEARCH_DAYS_AHEAD + 1}, (_, ahead) => addDays(today, ahead));
    return (
        <View style={styles.bar}>
            <DayLine label={t('nearby.days.title')} dates={dates} selected={selected}>
                {(date, onLayout) => {
                    const [label, count] = [nameOf(date), counts?.days[date]];
                    return (
                        <Chip
                            key={date}
                            role="radio"
                            label={label}
                            aria-label={current && count !== undefined ? t('filters.gives', {label, count}) : label}
                            selected={date === selected}
                            count={count}
                            counting={!current}
                            onLayout={onLayout}
                            onPress={() => setSearchDay(date)}
                        />
                    );
                }}
            </DayLine>
        </View>
    );
}

const styles = StyleSheet.create({bar: {paddingHorizontal: GUTTER}});
