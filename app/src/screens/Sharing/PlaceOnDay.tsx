import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {publishedMenuOn} from '../../queries/lunchPlaces';
import {useRestaurant} from '../../queries/restaurant';
import {PlaceSummary} from './PlaceSummary';

/** Heads a form about one restaurant, with what it serves on the day that is chosen below. */
export function PlaceOnDay({restaurant, date}: {restaurant: Restaurant; date: string}): ReactNode {
    const {data} = useRestaurant(restaurant.id);
    return (
        <View style={styles.place}>
            <PlaceSummary restaurant={restaurant} menu={data ? publishedMenuOn(data, date) : undefined} date={date} />
        </View>
    );
}

// Room for two lines of dishes, so that the days below seldom move as one is tapped.
const styles = StyleSheet.create({place: {flexDirection: 'row', minHeight: 62}});
