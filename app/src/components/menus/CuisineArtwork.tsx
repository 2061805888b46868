import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {Cuisine} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {SERVER_URL} from '../../services/serverUrl';
import {RADIUS, useColors, type Tone} from '../../styles/theme';
import {Icon, type IconName} from '../Icon';

const ARTWORK: Record<Cuisine, [IconName, Tone]> = {
    french: ['wine-glass', 'error'],
    regional: ['cheese', 'warning'],
    creperie: ['stroopwafel', 'warning'],
    seafood: ['shrimp', 'info'],
    grill: ['fire-burner', 'error'],
    burger: ['burger', 'warning'],
    salad: ['carrot', 'success'],
    italian: ['wheat-awn', 'success'],
    pizza: ['pizza-slice', 'error'],
    spanish: ['sun', 'warning'],
    portuguese: ['fish-fins', 'info'],
    greek: ['lemon', 'info'],
    turkish: ['fire', 'error'],
    lebanese: ['seedling', 'success'],
    maghrebi: ['mortar-pestle', 'warning'],
    african: ['bowl-food', 'warning'],
    indian: ['pepper-hot', 'warning'],
    chinese: ['bowl-rice', 'error'],
    japanese: ['fish', 'info'],
    korean: ['bowl-rice', 'info'],
    thai: ['pepper-hot', 'success'],
    vietnamese: ['bowl-food', 'success'],
    asian: ['bowl-rice', 'success'],
    mexican: ['pepper-hot', 'error'],
    world: ['earth-europe', 'info'],
};

interface Props {
    restaurant: Pick<Restaurant, 'cuisines' | 'photoUrls'>;
    /** The side of a square, unless `style` gives it another shape. The icon grows with it. */
    size: number;
    style?: StyleProp<ViewStyle>;
}

/** The restaurant's first photo. Its cuisine's icon shows until that has loaded, and when there is none. */
export function CuisineArtwork({restaurant: {cuisines, photoUrls}, size, style}: Props): ReactNode {
    const [icon, tone] = cuisines[0] ? ARTWORK[cuisines[0]] : (['utensils', 'info'] as const);
    const backgroundColor = useColors()[`${tone}Tint`];
    const [photo] = photoUrls;
    return (
        <View aria-hidden style={[styles.frame, {width: size, height: size, backgroundColor}, style]}>
            <Icon name={icon} size={Math.round(size * 0.42)} color={tone} />
            {/* The key keeps a recycled card from showing its last photo while the next one loads. */}
            {photo && (
                <Image key={photo} source={{uri: `${SERVER_URL}${photo}?size=card`}} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS, overflow: 'hidden'},
});
