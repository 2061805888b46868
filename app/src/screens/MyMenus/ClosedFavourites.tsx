import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FavouriteButton} from '../../components/menus/SaveButtons';
import {Row} from '../../components/Row';
import {GUTTER} from '../../styles/theme';

/** They lead nowhere, and keep their star until the diner takes it back: a restaurant can reopen. */
export function ClosedFavourites({restaurants}: {restaurants: Pick<Restaurant, 'id' | 'name'>[]}): ReactNode {
    const {t} = useTranslation();
    return restaurants.map(restaurant => (
        <Row
            key={restaurant.id}
            icon="store-slash"
            title={restaurant.name}
            subtitle={t('myMenus.closed')}
            aside={
                <View style={styles.star}>
                    <FavouriteButton restaurant={restaurant} />
                </View>
            }
        />
    ));
}

// In line with the other favourites' stars.
const styles = StyleSheet.create({star: {marginRight: 4 - GUTTER}});
