import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Shimmer} from '../../components/Shimmer';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import type {Suggestions} from '../../queries/discovery';
import {GUTTER, makeStyles, RADIUS, TARGET} from '../../styles/theme';
import {useEmptyNotice, type Notice} from './useEmptyNotice';

const BARS = (['50%', '80%', '65%'] as const).map(width => ({width, height: 14, marginVertical: 6, borderRadius: 4}));

/** Takes the cards' place while they load, when they cannot, and when none has a menu. */
export function StripNotice({search, suggestions}: {search: Search; suggestions: Suggestions}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {push} = useNavigation();
    const {query, cards, totals} = suggestions;
    const empty = useEmptyNotice(search, totals);

    function currentNotice(): Notice | undefined {
        if (cards?.length) {
            const label = t('discovery.empty.browse', {count: totals?.total});
            const title = t(search.date ? 'discovery.empty.noMenuThatDay' : 'discovery.empty.noMenu');
            return {icon: 'compass', title, action: {label, onPress: () => push('Discovery/All')}};
        }
        if (cards) {
            return empty;
        }
        if (query.isPaused) {
            return {icon: 'plane', title: t('discovery.empty.offline')};
        }
        const action = {label: t('common.retry'), onPress: () => void query.refetch()};
        return query.isError && !query.isFetching
            ? {icon: 'triangle-exclamation', title: t('discovery.empty.failed'), action}
            : undefined;
    }

    const notice = currentNotice();
    if (!notice) {
        return (
            <View accessible role="progressbar" aria-label={t('discovery.loading')} style={styles.panel}>
                <Shimmer bars={BARS} />
            </View>
        );
    }
    return (
        <View style={[styles.panel, styles.centred]}>
            <View style={styles.line}>
                <Icon name={notice.icon} color="info" />
                <Text variant="subtitle" style={styles.title}>
                    {notice.title}
                </Text>
            </View>
            {notice.action && <Button variant="secondary" style={styles.action} {...notice.action} />}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    panel: {
        flex: 1,
        justifyContent: 'center',
        marginHorizontal: GUTTER,
        paddingHorizontal: GUTTER,
        borderRadius: RADIUS,
        backgroundColor: colors.background,
    },
    centred: {alignItems: 'center', gap: 10},
    line: {flexDirection: 'row', alignItems: 'center', gap: 10, maxWidth: '100%'},
    title: {flexShrink: 1, fontWeight: '600'},
    action: {minHeight: TARGET},
}));
