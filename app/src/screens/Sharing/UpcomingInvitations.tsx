import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {useComingInvitations} from '../../queries/comingInvitations';
import {useToday} from '../../services/clock';
import {GUTTER, makeStyles} from '../../styles/theme';
import {DateBadge} from './DateBadge';
import {takesAnswers} from './lunch';
import {useLunchSummary} from './useLunchSummary';

function LunchRow({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const labels = useSlotLabels();
    const {token, isHost, hostName, answer} = lunch;
    const {place, facts, trouble} = useLunchSummary(lunch);
    const from = isHost ? t('sharing.yours') : hostName && t('sharing.from', {hostName});
    return (
        <Touchable onPress={() => navigation.push('Sharing/Invitation', {token})} style={styles.row}>
            <DateBadge date={lunch.date} faded={!takesAnswers(lunch) || answer === 'out'} />
            <View style={styles.texts}>
                <Text variant="title">{place}</Text>
                <Text>{labels.slot(lunch)}</Text>
                <Text variant="subtitle" color="muted">
                    {[from, ...facts].filter(Boolean).join(' · ')}
                </Text>
                {answer === 'out' && <StatusLabel label={t('sharing.answered.out')} />}
                {answer === 'in' && trouble ? <StatusLabel tone="warning" label={trouble} /> : null}
            </View>
            <Icon name="chevron-right" size={13} />
        </Touchable>
    );
}

/** The lunches that the user hosts or has answered. With none, it takes no room. */
export function UpcomingInvitations(): ReactNode {
    const {t} = useTranslation();
    const today = useToday();
    const {data, isError, refetch} = useComingInvitations();
    if (!data) {
        const retry = {label: t('common.retry'), onPress: () => refetch()};
        return isError && <Banner tone="warning" message={t('sharing.upcoming.failed')} action={retry} />;
    }
    // The saved list may be from another day.
    const coming = data.filter(
        ({date, status, answer}) => date >= today && (status !== 'cancelled' || answer === 'in'),
    );
    return (
        coming.length > 0 && (
            <>
                <SectionHeader title={t('sharing.upcoming.title')} />
                {coming.map(lunch => (
                    <LunchRow key={lunch.token} lunch={lunch} />
                ))}
            </>
        )
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    texts: {flex: 1, gap: 2},
}));
