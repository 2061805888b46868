import type {Filters, NearbyItem} from '@dailymenu/core/api/nearby';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ShortlistButton} from '../../components/sharing/ShortlistButton';
import {Text} from '../../components/Text';
import {GUTTER} from '../../styles/theme';
import {MatchCard} from './MatchCard';
import {SwipeCard} from './SwipeCard';

interface Props {
    items: NearbyItem[];
    /** How many menus they were drawn from. */
    total: number;
    filters: Filters;
    onOpen: (restaurantId: string) => void;
    shuffle: {busy: boolean; onPress: () => void};
}

/** One draw, from its first card to its end. */
export function Cards({items, total, filters, onOpen, shuffle}: Props): ReactNode {
    const {t} = useTranslation();
    // Ids, not a position: a card may leave the draw at any time.
    const [skipped, setSkipped] = useState<string[]>([]);
    const left = items.filter(item => !skipped.includes(item.restaurant.id));
    const top = useRef<{skip: () => void}>(null);
    const [current] = left;
    const shuffleButton = {icon: 'shuffle', label: t('match.shuffle'), ...shuffle} as const;

    if (!current) {
        const more = total - items.length;
        return (
            <ScrollView contentContainerStyle={styles.end}>
                <EmptyState
                    icon="layer-group"
                    title={t('match.end.title')}
                    message={more > 0 ? t('match.end.more', {count: more}) : t('match.end.all')}>
                    <Button {...shuffleButton} />
                    <Button variant="plain" label={t('match.end.again')} onPress={() => setSkipped([])} />
                </EmptyState>
            </ScrollView>
        );
    }

    const open = (): void => onOpen(current.restaurant.id);
    return (
        <GestureHandlerRootView style={styles.table}>
            <View style={styles.head}>
                <Text role="status" variant="title" style={styles.grow}>
                    {t('match.position', {position: items.length - left.length + 1, count: items.length})}
                </Text>
                <ShortlistButton restaurant={current.restaurant} date={current.menu.date} />
                <Button variant="plain" {...shuffleButton} style={styles.shuffle} />
            </View>
            <View style={styles.pile}>
                {/* The next card lies ready underneath, and is not drawn again when its turn comes. */}
                {left
                    .slice(0, 2)
                    .reverse()
                    .map(item => (
                        <SwipeCard
                            key={item.restaurant.id}
                            ref={item === current ? top : undefined}
                            name={item.restaurant.name}
                            active={item === current}
                            onRight={open}
                            onLeft={() => setSkipped([...skipped, item.restaurant.id])}>
                            <MatchCard item={item} filters={filters} active={item === current} />
                        </SwipeCard>
                    ))}
            </View>
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    icon="arrow-left"
                    label={t('match.next')}
                    repeatable
                    onPress={() => top.current?.skip()}
                    style={styles.grow}
                />
                <Button icon="arrow-right" label={t('match.open')} onPress={open} style={styles.grow} />
            </View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    end: {flexGrow: 1},
    table: {flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER},
    head: {flexDirection: 'row', alignItems: 'center'},
    shuffle: {marginRight: -12},
    pile: {flex: 1, zIndex: 1},
    buttons: {flexDirection: 'row', gap: 12, paddingVertical: 12},
    grow: {flex: 1},
});
