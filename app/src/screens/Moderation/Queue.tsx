import type {QueuedReport, Report} from '@dailymenu/core/api/moderation';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {StaleBanner} from '../../components/StaleBanner';
import {useReports, useSettleReport} from '../../queries/moderation';
import {offerUndo, showToast} from '../../services/toast';
import {GUTTER, makeStyles} from '../../styles/theme';
import {ReportRow} from './ReportRow';

const STATUSES = ['open', 'resolved'] as const;

export default function Queue(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const [status, setStatus] = useState<Report['status']>('open');
    const query = useReports(status);
    const settle = useSettleReport(({id, action, name}) => {
        const message = t(`moderation.done.${action}`, {name});
        if (action === 'hide') {
            offerUndo(message, () => settle.mutate({id, action: 'unhide', name}));
        } else {
            showToast(message);
        }
    });
    const nameOf = ({
        target: {
            restaurant: {name},
            menu,
        },
    }: QueuedReport): string => (menu ? t('moderation.menuOf', {name}) : name);
    return (
        <>
            <View style={styles.bar}>
                <ChipGroup label={t('moderation.reports')} single>
                    {STATUSES.map(one => (
                        <Chip
                            key={one}
                            role="radio"
                            label={t(`moderation.${one}`)}
                            selected={one === status}
                            onPress={() => setStatus(one)}
                        />
                    ))}
                </ChipGroup>
            </View>
            <PagedList
                key={status}
                query={query}
                keyExtractor={report => report.id}
                renderItem={({item}) => (
                    <ReportRow
                        report={item}
                        underWay={settle.isPending && settle.variables.id === item.id && settle.variables.action}
                        onAction={action => settle.mutate({id: item.id, action, name: nameOf(item)})}
                    />
                )}
                maintainVisibleContentPosition={{disabled: true}}
                empty={
                    <EmptyState
                        icon="flag"
                        title={t(`moderation.empty.${status}.title`)}
                        message={t(`moderation.empty.${status}.message`)}
                    />
                }
            />
            <StaleBanner query={query} />
        </>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
}));
