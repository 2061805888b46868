import type {Reason} from '@dailymenu/core/api/discovery';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';

const REASON_ICONS: Record<Reason['kind'], IconName> = {
    cuisine: 'thumbs-up',
    new: 'certificate',
    mostLiked: 'heart',
    different: 'shuffle',
    closeBy: 'person-walking',
    unopened: 'compass',
};

export function ReasonLine({reason, lines}: {reason: Reason; lines?: number}): ReactNode {
    const {t} = useTranslation();
    const liking = reason.kind === 'cuisine' && t(`discovery.liking.${reason.cuisine}`);
    return (
        <View style={styles.reason}>
            <Icon name={REASON_ICONS[reason.kind]} size={12} color="info" />
            <Text variant="caption" color="info" numberOfLines={lines} style={styles.words}>
                {t(`discovery.reason.${reason.kind}`, {liking})}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    reason: {flexDirection: 'row', alignItems: 'center', gap: 6},
    words: {flex: 1, fontWeight: '600'},
});
