import type {Reason} from '@dailymenu/core/api/discovery';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {setDismissed} from '../../queries/discoveryHistory';
import {messageOf} from '../../services/apiError';
import {ifOnline} from '../../services/ifOnline';
import {showToast} from '../../services/toast';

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

/** Stands over a card's corner, not in it: a button inside a button is out of a screen reader's reach. */
export function DismissButton({restaurant: {id, name}}: {restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const save = (on: boolean): void => void setDismissed(id, on).catch(error => showToast(messageOf(error)));

    function dismiss(): void {
        save(true);
        showToast(t('discovery.dismissed', {name}), {label: t('common.undo'), onPress: () => save(false)});
    }

    return (
        <IconButton
            icon="xmark"
            size={15}
            color="muted"
            label={t('discovery.dismiss', {name})}
            onPress={ifOnline(dismiss)}
            style={styles.dismiss}
        />
    );
}

const styles = StyleSheet.create({
    reason: {flexDirection: 'row', alignItems: 'center', gap: 6},
    words: {flex: 1, fontWeight: '600'},
    dismiss: {position: 'absolute', top: 0, right: 0},
});
