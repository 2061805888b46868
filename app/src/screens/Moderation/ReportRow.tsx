import type {QueuedReport} from '@dailymenu/core/api/moderation';
import {parisDate} from '@dailymenu/core/parisTime';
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
import {GUTTER} from '../../styles/theme';
import {FullMenu} from '../Restaurant/FullMenu';
import {Verdicts, type VerdictProps} from './Verdicts';

export function ReportRow({report, underWay, onAction}: VerdictProps & {report: QueuedReport}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const navigation = useNavigation();
    const {restaurant, menu} = report.target;
    const {manager} = report;
    const isHidden = (menu ?? restaurant).status === 'hidden';
    const isOpen = report.status === 'open';
    const reportedOn = format.date(parisDate(new Date(report.createdAt)));
    const labels = [
        report.changed && <StatusLabel key="changed" label={t('moderation.changed')} tone="warning" />,
        isHidden && <StatusLabel key="hidden" label={t('detail.labels.hidden')} tone="error" />,
        !isHidden && !isOpen && restaurant.status !== 'hidden' && (
            <StatusLabel key="visible" label={t('moderation.visible')} />
        ),
        manager?.suspended && <StatusLabel key="suspended" label={t('moderation.suspended')} tone="error" />,
    ].filter(Boolean);

    async function act(action: QueueAction): Promise<void> {
        const name = manager?.displayName || t('moderation.unnamed');
        const question = {
            title: t('moderation.suspend.title', {name}),
            message: t('moderation.suspend.message', {count: manager?.restaurantCount}),
            label: t('moderation.actions.suspend'),
            destructive: true,
        };
        if (action !== 'suspend' || (await confirm(question))) {
            onAction(action);
        }
    }

    return (
        <View testID="report">
            <SectionHeader title={t(`moderation.reported.${report.targetType}`, {date: reportedOn})} />
            <Row
                title={restaurant.name}
                subtitle={
                    menu
                        ? t('detail.menuOf', {date: format.date(menu.date)})
                        : formatAddress(restaurant.address, language)
                }
                onPress={() => navigation.push('Restaurant/Detail', {id: restaurant.id})}
            />
            <View style={styles.body}>
                <Text style={styles.reason}>{t('moderation.reason', {reason: report.reason})}</Text>
                {menu && <FullMenu menu={menu} />}
                {labels.length > 0 && <View style={styles.labels}>{labels}</View>}
                <Verdicts
                    name={restaurant.name}
                    actions={[
                        isOpen ? 'dismiss' : 'reopen',
                        isHidden ? 'unhide' : 'hide',
                        !!manager && (manager.suspended ? 'unsuspend' : 'suspend'),
                    ]}
                    underWay={underWay}
                    onAction={act}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    body: {padding: GUTTER, gap: 12},
    reason: {fontStyle: 'italic'},
    labels: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
