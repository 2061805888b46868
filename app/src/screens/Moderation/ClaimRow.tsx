import type {QueuedClaim} from '@dailymenu/core/api/moderation';
import {parisDate} from '@dailymenu/core/parisTime';
import {formatPhone} from '@dailymenu/core/phone';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {useNavigation} from '../../navigation/useNavigation';
import type {QueueAction} from '../../queries/moderation';
import {confirm} from '../../services/dialog';
import {useLanguage} from '../../services/language';
import {dial} from '../../services/otherApps';
import {GUTTER} from '../../styles/theme';
import {Verdicts, type VerdictProps} from './Verdicts';

export function ClaimRow({claim, underWay, onAction}: VerdictProps & {claim: QueuedClaim}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const navigation = useNavigation();
    const {id, name, address, phone, claimed} = claim.restaurant;
    const claimant = claim.claimantName || t('moderation.unnamed');

    /** A claim is decided once and its author is told, so it gets a question in place of Undo. */
    async function act(action: QueueAction): Promise<void> {
        const approval = {
            title: t('moderation.approve.title', {name, claimant}),
            message: t(claimed ? 'moderation.approve.fromManager' : 'moderation.approve.message'),
            label: t('moderation.actions.approve'),
        };
        const refusal = {
            title: t('moderation.decline.title', {name}),
            message: t('moderation.decline.message', {claimant}),
            label: t('moderation.actions.decline'),
            destructive: true,
        };
        if (await confirm(action === 'approve' ? approval : refusal)) {
            onAction(action);
        }
    }

    return (
        <View testID="claim">
            <SectionHeader
                title={t('moderation.claimed', {claimant, date: format.date(parisDate(new Date(claim.createdAt)))})}
            />
            <Row
                title={name}
                subtitle={formatAddress(address, language)}
                onPress={() => navigation.push('Restaurant/Detail', {id})}
            />
            {phone ? (
                <Row
                    icon="phone"
                    title={formatPhone(phone)}
                    subtitle={t(claimed ? 'moderation.phone.fromManager' : 'moderation.phone.listed')}
                    onPress={() => dial(phone)}
                />
            ) : (
                <Row icon="phone-slash" title={t('moderation.phone.none')} />
            )}
            <View style={styles.body}>
                <Text style={styles.message}>{t('moderation.reason', {reason: claim.message})}</Text>
                {claimed && <StatusLabel label={t('moderation.hasManager')} tone="warning" />}
                <Verdicts name={name} actions={['decline', 'approve']} underWay={underWay} onAction={act} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    body: {padding: GUTTER, gap: 12},
    message: {fontStyle: 'italic'},
});
