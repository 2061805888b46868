import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CuisineArtwork} from '../../components/menus/CuisineArtwork';
import {FavouriteButton} from '../../components/menus/SaveButtons';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {GUTTER, makeStyles} from '../../styles/theme';

export function FavouriteRow({restaurant, subtitle}: {restaurant: Restaurant; subtitle: string}): ReactNode {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <View testID="favourite" style={styles.row}>
            <Touchable onPress={() => navigation.push('Restaurant/Detail', {id: restaurant.id})} style={styles.body}>
                <CuisineArtwork restaurant={restaurant} size={40} />
                <View style={styles.texts}>
                    <Text variant="title">{restaurant.name}</Text>
                    <Text variant="subtitle" color="muted">
                        {subtitle}
                    </Text>
                </View>
            </Touchable>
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
    texts: {flex: 1},
}));
