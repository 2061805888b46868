import type {Report} from '@dailymenu/core/api/moderation';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {StaleBanner} from '../../components/StaleBanner';
import {useQueue, useVerdict, type QueueAction, type QueueItem} from '../../queries/moderation';
import {offerUndo, showToast} from '../../services/toast';
import {GUTTER, makeStyles} from '../../styles/theme';
import {ClaimRow} from './ClaimRow';
import {ReportRow} from './ReportRow';
import type {VerdictProps} from './Verdicts';

const STATUSES = ['open', 'resolved'] as const;
const UNDOING: Partial<Record<QueueAction, QueueAction>> = {dismiss: 'reopen', hide: 'unhide', suspend: 'unsuspend'};

export default function Queue(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const [status, setStatus] = useState<Report['status']>('open');
    const query = useQueue(status);
    const verdict = useVerdict(({id, action, name, wasOpen}) => {
        const [message, undoing] = [t(`moderation.done.${action}`, {name}), UNDOING[action]];
        if (undoing) {
            offerUndo(message, () =>
                verdict.mutate({id, action: undoing, name, alsoReopen: wasOpen && undoing !== 'reopen'}),
            );
        } else {
            showToast(message);
        }
    });

    function nameOf(item: QueueItem, action: QueueAction): string {
        if (!('target' in item)) {
            return item.restaurant.name;
        }
        if (action === 'suspend' || action === 'unsuspend') {
            return item.manager?.displayName || t('moderation.unnamed');
        }
        const {name} = item.target.restaurant;
        return item.target.menu ? t('moderation.menuOf', {name}) : name;
    }

    function row(item: QueueItem): ReactElement {
        const {id} = item;
        const props: VerdictProps = {
            underWay: verdict.isPending && verdict.variables.id === id && verdict.variables.action,
            onAction: action => verdict.mutate({id, action, name: nameOf(item, action), wasOpen: status === 'open'}),
        };
        return 'target' in item ? <ReportRow report={item} {...props} /> : <ClaimRow claim={item} {...props} />;
    }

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
                keyExtractor={item => item.id}
                renderItem={({item}) => row(item)}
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
