import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {TARGET} from '../../styles/theme';

/** Floats over the top of the list. */
export function NewMenusPill({count, onPress}: {count: number; onPress: () => void}): ReactNode {
    const {t} = useTranslation();
    return (
        <View aria-live="polite" style={styles.layer}>
            {count > 0 && (
                <Button icon="arrow-up" label={t('nearby.newMenus', {count})} onPress={onPress} style={styles.pill} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {position: 'absolute', top: 8, left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none'},
    pill: {minHeight: TARGET, borderRadius: TARGET / 2},
});
