import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {saveTastes} from '../../queries/discoveryTastes';
import {ifOnline} from '../../services/ifOnline';
import {showToast} from '../../services/toast';
import {makeStyles, RADIUS, TARGET} from '../../styles/theme';
import {useStripSize} from './stripSize';

export function TasteCard(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {push} = useNavigation();
    const {width, height} = useStripSize();
    const skip = useMutation({
        mutationFn: () => saveTastes({cuisines: []}),
        onSuccess: () => showToast(t('discovery.tastes.skipped')),
    });
    return (
        <View style={[styles.card, {width, height}]}>
            <View>
                <Text variant="title">{t('discovery.tastes.question')}</Text>
                <Text variant="caption" color="muted">
                    {t('discovery.tastes.pitch')}
                </Text>
            </View>
            <View style={styles.actions}>
                <Button
                    variant="secondary"
                    label={t('discovery.tastes.choose')}
                    style={[styles.action, styles.main]}
                    onPress={() => push('Discovery/Tastes')}
                />
                <Button
                    variant="plain"
                    label={t('discovery.tastes.skip')}
                    busy={skip.isPending}
                    style={styles.action}
                    onPress={ifOnline(() => skip.mutate())}
                />
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {justifyContent: 'space-between', padding: 12, borderRadius: RADIUS, backgroundColor: colors.background},
    actions: {flexDirection: 'row', gap: 8},
    action: {minHeight: TARGET},
    main: {flexGrow: 1},
}));
