import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {undoDismissal} from '../../queries/discovery';
import {setDismissed} from '../../queries/discoveryHistory';
import {messageOf} from '../../services/apiError';
import {ifOnline} from '../../services/ifOnline';
import {offerUndo, showToast} from '../../services/toast';

/** Stands over a card's corner, not in it: a button inside a button is out of a screen reader's reach. */
export function DismissButton({restaurant: {id, name}}: {restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const report = (error: unknown): void => showToast(messageOf(error));

    function dismissWithUndo(): void {
        const withdrawUndo = offerUndo(t('discovery.dismissed', {name}), () => void undoDismissal(id).catch(report));
        setDismissed(id, true).catch(error => {
            withdrawUndo();
            report(error);
        });
    }

    return (
        <IconButton
            icon="xmark"
            size={15}
            color="muted"
            label={t('discovery.dismiss', {name})}
            onPress={ifOnline(dismissWithUndo)}
            style={styles.dismiss}
        />
    );
}

const styles = StyleSheet.create({dismiss: {position: 'absolute', top: 0, right: 0}});
