import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
import {GUTTER} from '../../styles/theme';

/** Enough to show that there are earlier days. */
const DAY_BEFORE_WIDTH = 64;

interface Props {
    label: string;
    dates: string[];
    /** Given when the days are radio buttons. */
    selected?: string;
    children: (date: string, onLayout: ViewProps['onLayout']) => ReactNode;
}

/** Days on one line that scrolls, and that opens on the selected one. */
export function DayLine({label, dates, selected, children}: Props): ReactNode {
    const [preset] = useState(selected);
    const scroller = useRef<ScrollView>(null);
    const reveal: ViewProps['onLayout'] = ({nativeEvent}) =>
        scroller.current?.scrollTo({x: Math.max(0, nativeEvent.layout.x - DAY_BEFORE_WIDTH), animated: false});
    return (
        <ScrollView ref={scroller} horizontal keyboardShouldPersistTaps="handled" style={styles.scroller}>
            <View role={selected === undefined ? 'group' : 'radiogroup'} aria-label={label} style={styles.days}>
                {dates.map(date => children(date, date === preset ? reveal : undefined))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: {flexGrow: 0, marginHorizontal: -GUTTER},
    days: {flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER},
});
