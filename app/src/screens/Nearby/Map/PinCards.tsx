import type {NearbyItem, Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {MenuCard} from '../../../components/menus/MenuCard';
import {QueryState} from '../../../components/QueryState';
import {Row} from '../../../components/Row';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {idOf} from '../../../queries/answers';
import {usePinMenus, type PinInView} from '../../../queries/pinMenus';
import {useCorrectedFilters} from '../../../queries/search';
import {GUTTER, makeStyles} from '../../../styles/theme';
import {useOpenRestaurant} from '../useOpenRestaurant';

interface Props {
    search: Search;
    chosen: PinInView;
    listed: NearbyItem[] | undefined;
    /** Given for a cluster that a closer view splits. */
    onZoom?: () => void;
    onClose: () => void;
}

/** The menus that a pin stands for. */
export function PinCards({search, chosen, listed, onZoom, onClose}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const open = useOpenRestaurant(search.date);
    const {query, menus} = usePinMenus(search, chosen, listed);
    const filters = useCorrectedFilters(search.filters, menus?.correctedText);
    return (
        <View style={styles.sheet}>
            <View style={styles.head}>
                <Text role="status" variant="caption" color="muted" style={styles.title}>
                    {t('map.menusHere', {count: menus?.total ?? chosen.pin.count})}
                </Text>
                {onZoom && (
                    <IconButton icon="magnifying-glass-plus" size={16} label={t('map.zoomHere')} onPress={onZoom} />
                )}
                <IconButton icon="xmark" size={16} color="muted" label={t('map.close')} onPress={onClose} />
            </View>
            <QueryState query={{...query, data: menus}} skeleton={<Skeleton rows={2} />}>
                {({items}) => (
                    <FlatList
                        data={items}
                        initialNumToRender={3}
                        windowSize={3}
                        keyExtractor={idOf}
                        renderItem={({item}) => (
                            <MenuCard item={item} filters={filters} lowestPriceFirst onOpen={open} />
                        )}
                        onEndReached={() => query.hasNextPage && query.fetchNextPage({cancelRefetch: false})}
                        ListEmptyComponent={<Row title={t('map.menuGone')} />}
                        ListFooterComponent={query.isFetchingNextPage ? <Skeleton rows={1} /> : null}
                    />
                )}
            </QueryState>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    sheet: {maxHeight: '62%', borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    head: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        paddingRight: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    title: {flex: 1, fontWeight: '600'},
}));
