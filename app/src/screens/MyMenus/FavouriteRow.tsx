import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RestaurantLine} from '../../components/menus/RestaurantLine';
import {FavouriteButton} from '../../components/menus/SaveButtons';
import {ShortlistButton} from '../../components/sharing/ShortlistButton';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {GUTTER, makeStyles} from '../../styles/theme';

export function FavouriteRow({restaurant, subtitle}: {restaurant: Restaurant; subtitle: string}): ReactNode {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <View testID="favourite" style={styles.row}>
            <Touchable onPress={() => navigation.push('Restaurant/Detail', {id: restaurant.id})} style={styles.body}>
                <RestaurantLine restaurant={restaurant} size={40} detail={subtitle} />
            </Touchable>
            <ShortlistButton restaurant={restaurant} />
            <FavouriteButton restaurant={restaurant} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    body: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: GUTTER, paddingVertical: 12},
}));
