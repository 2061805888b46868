import type {Search} from '@dailymenu/core/api/nearby';
import {distanceM, walkMinutes} from '@dailymenu/core/distance';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {MenuCard} from '../../../components/menus/MenuCard';
import {QueryState} from '../../../components/QueryState';
import {Row} from '../../../components/Row';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useNavigation} from '../../../navigation/useNavigation';
import {useRestaurant} from '../../../queries/restaurant';
import {GUTTER, makeStyles} from '../../../styles/theme';

function PinCard({id, search}: {id: string; search: Search}): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const open = (): void => push('Restaurant/Detail', {id});
    const query = useRestaurant(id);
    // A list may have shown the restaurant without saying what its menu is.
    const data = query.data && query.data.menu === undefined ? undefined : query.data;
    return (
        <QueryState query={{...query, data}} skeleton={<Skeleton rows={2} />}>
            {known => {
                if (!known?.menu) {
                    return <Row title={t('map.menuGone')} />;
                }
                const {restaurant, menu} = known;
                const metres = distanceM(search, restaurant);
                const item = {restaurant, menu, distanceM: metres, walkMinutes: walkMinutes(metres)};
                return <MenuCard item={item} filters={search.filters} onOpen={open} />;
            }}
        </QueryState>
    );
}

interface Props {
    restaurantIds: string[];
    search: Search;
    onClose: () => void;
}

/** The card of a pin, or the cards of restaurants that share one spot. */
export function PinCards({restaurantIds, search, onClose}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.sheet}>
            <View style={styles.head}>
                <Text role="status" variant="caption" color="muted" style={styles.title}>
                    {t('map.menusHere', {count: restaurantIds.length})}
                </Text>
                <IconButton icon="xmark" size={16} color="muted" label={t('map.close')} onPress={onClose} />
            </View>
            <FlatList
                data={restaurantIds}
                initialNumToRender={3}
                windowSize={3}
                keyExtractor={id => id}
                renderItem={({item}) => <PinCard id={item} search={search} />}
            />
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
        marginBottom: -12,
        zIndex: 1,
    },
    title: {flex: 1, fontWeight: '600'},
}));
