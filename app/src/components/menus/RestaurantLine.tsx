import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';
import {CuisineArtwork} from './CuisineArtwork';

interface Props {
    restaurant: Restaurant;
    /** Of the picture. */
    size: number;
    detail: string;
    detailVariant?: 'subtitle' | 'caption';
}

/** A restaurant's picture, then its name over a line of detail. Its parent lays the two out in a row. */
export function RestaurantLine({restaurant, size, detail, detailVariant = 'subtitle'}: Props): ReactNode {
    return (
        <>
            <CuisineArtwork restaurant={restaurant} size={size} />
            <View style={styles.texts}>
                <Text variant="title">{restaurant.name}</Text>
                <Text variant={detailVariant} color="muted">
                    {detail}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({texts: {flex: 1}});
