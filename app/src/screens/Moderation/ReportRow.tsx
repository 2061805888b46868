import type {ModerationAction, QueuedReport} from '@dailymenu/core/api/moderation';
import {parisDate} from '@dailymenu/core/parisTime';
import {formatAddress} from '@dailymenu/core/texts/address';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {useNavigation} from '../../navigation/useNavigation';
import {useLanguage} from '../../services/language';
import {GUTTER} from '../../styles/theme';
import {FullMenu} from '../Restaurant/FullMenu';

interface Props {
    report: QueuedReport;
    underWay: ModerationAction | false;
    onAction: (action: ModerationAction) => void;
}

export function ReportRow({report, underWay, onAction}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const navigation = useNavigation();
    const {restaurant, menu} = report.target;
    const isHidden = (menu ?? restaurant).status === 'hidden';
    const isOpen = report.status === 'open';
    const reportedOn = format.date(parisDate(new Date(report.createdAt)));

    function button(action: ModerationAction): ReactNode {
        const label = t(`moderation.actions.${action}`);
        return (
            <Button
                variant={action === 'hide' ? 'destructive' : 'secondary'}
                label={label}
                aria-label={t('moderation.actionOn', {action: label, name: restaurant.name})}
                busy={underWay === action}
                onPress={() => onAction(action)}
            />
        );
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
                <View style={styles.actions}>
                    <View style={styles.state}>
                        {isHidden && <StatusLabel label={t('detail.labels.hidden')} tone="error" />}
                        {!isHidden && !isOpen && <StatusLabel label={t('moderation.visible')} />}
                    </View>
                    {isOpen && button('dismiss')}
                    {button(isHidden ? 'unhide' : 'hide')}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    body: {padding: GUTTER, gap: 12},
    reason: {fontStyle: 'italic'},
    actions: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 8},
    state: {flexGrow: 1},
});
