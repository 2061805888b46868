import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFavourite, useLike} from '../../queries/saved';
import {TARGET} from '../../styles/theme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export function LikeButton({menu, restaurant}: {menu: Menu; restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const {on, count, toggle} = useLike(menu, restaurant);
    const color = on ? 'error' : 'muted';
    return (
        <Touchable
            role="checkbox"
            aria-checked={on}
            aria-label={t('nearby.card.like', {name: restaurant.name, count})}
            onPress={toggle}
            style={styles.like}>
            <Icon name="heart" size={20} color={color} outline={!on} />
            <Text variant="subtitle" color={color} maxFontSizeMultiplier={1.3} style={styles.count}>
                {count}
            </Text>
        </Touchable>
    );
}

export function FavouriteButton({restaurant}: {restaurant: Pick<Restaurant, 'id' | 'name'>}): ReactNode {
    const {t} = useTranslation();
    const {on, toggle} = useFavourite(restaurant);
    return (
        <IconButton
            role="checkbox"
            aria-checked={on}
            label={t('nearby.card.favourite', {name: restaurant.name})}
            icon="star"
            color={on ? 'favourite' : 'muted'}
            outline={!on}
            onPress={toggle}
        />
    );
}

const styles = StyleSheet.create({
    like: {flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 8, borderRadius: TARGET / 2},
    count: {fontWeight: '600', fontVariant: ['tabular-nums']},
});
