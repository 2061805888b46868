import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {TARGET} from '../../styles/theme';

const MARGIN = 12;
/** What a list leaves under its last card, so that the pill can be scrolled clear of it. Large text included. */
export const PILL_ROOM = TARGET + 3 * MARGIN;

/** Floats at the foot of the list, under the thumb and clear of the first dish. */
export function NewMenusPill({count, onPress}: {count: number; onPress: () => void}): ReactNode {
    const {t} = useTranslation();
    return (
        <View aria-live="polite" style={styles.layer}>
            {count > 0 && (
                <Button
                    icon="arrows-rotate"
                    label={t('nearby.newMenus', {count})}
                    onPress={onPress}
                    style={styles.pill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {position: 'absolute', bottom: MARGIN, left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none'},
    pill: {minHeight: TARGET, borderRadius: TARGET / 2},
});
