import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView, type ScrollViewProps} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {HAS_MOUSE} from '../../services/hasMouse';

interface StripScroll {
    arrows: ReactNode;
    /** Of the card in front. */
    index: number;
    /** Spread into the scroll view. */
    scrolling: ScrollViewProps & {ref: Ref<ScrollView>};
}

const DIRECTIONS = [
    {by: -1, icon: 'chevron-left', label: 'discovery.previous'},
    {by: 1, icon: 'chevron-right', label: 'discovery.next'},
] as const;

/** Follows a row of `count` cards, each `step` from the next. A mouse cannot swipe, so it gets two arrows. */
export function useStripScroll(step: number, count: number): StripScroll {
    const {t} = useTranslation();
    const [scroller, setScroller] = useState<ScrollView | null>(null);
    const [scrolled, setScrolled] = useState({scroller, index: 0});
    const index = scrolled.scroller === scroller ? Math.min(scrolled.index, count - 1) : 0;
    return {
        index,
        arrows:
            HAS_MOUSE &&
            DIRECTIONS.map(({by, icon, label}) => {
                const atEnd = index + by < 0 || index + by >= count;
                return (
                    <IconButton
                        key={icon}
                        icon={icon}
                        size={14}
                        repeatable
                        label={t(label)}
                        disabled={atEnd}
                        style={atEnd && styles.disabled}
                        onPress={() => scroller?.scrollTo({x: (index + by) * step})}
                    />
                );
            }),
        scrolling: {
            ref: setScroller,
            scrollEventThrottle: 50,
            onScroll({nativeEvent: {contentOffset, layoutMeasurement, contentSize}}) {
                const atEnd = Math.ceil(contentOffset.x + layoutMeasurement.width) >= contentSize.width;
                const inFront = atEnd ? count - 1 : Math.max(0, Math.round(contentOffset.x / step));
                if (inFront !== index) {
                    setScrolled({scroller, index: inFront});
                }
            },
        },
    };
}

const styles = StyleSheet.create({disabled: {opacity: 0.35}});
