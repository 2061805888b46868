import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {GUTTER, LIMITED_SCALE} from '../../styles/theme';
import {useCentreName} from '../Location/useCentreName';

interface Props {
    /** How many menus there are, and since when. */
    summary: string;
    /** More buttons, at the right. */
    children?: ReactNode;
}

export function Header({summary, children}: Props): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const name = useCentreName();
    return (
        <View style={styles.header}>
            <Touchable
                feedback="dim"
                accessibilityHint={t('nearby.changePlace')}
                onPress={() => push('Location/Change')}
                style={styles.place}>
                <View style={styles.line}>
                    <Text
                        variant="dish"
                        heading={1}
                        numberOfLines={1}
                        maxFontSizeMultiplier={LIMITED_SCALE}
                        style={styles.name}>
                        {name}
                    </Text>
                    <Icon name="chevron-down" size={13} color="primary" />
                </View>
                <Text variant="caption" color="muted" maxFontSizeMultiplier={LIMITED_SCALE}>
                    {summary}
                </Text>
            </Touchable>
            <IconButton icon="magnifying-glass" label={t('filters.wish')} onPress={() => push('Nearby/Wish')} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
    place: {flex: 1, paddingLeft: GUTTER, paddingTop: 8, paddingBottom: 4},
    line: {flexDirection: 'row', alignItems: 'center', gap: 6},
    name: {flexShrink: 1},
});
