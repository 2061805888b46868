import type {Invitation} from '@dailymenu/core/api/invitations';
import {capitalised} from '@dailymenu/core/format';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {dishAndPrice} from '../../components/sharing/messages';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {GUTTER, makeStyles} from '../../styles/theme';
import {DateBadge} from './DateBadge';

/** Who invites, when and where, and their note. */
export function LunchHeading({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const labels = useSlotLabels();
    const {status, isHost, hostName, note} = lunch;
    const ended = status !== 'open' && status !== 'voting';
    const dish = !ended && dishAndPrice(lunch.menu);
    const who = isHost ? t('sharing.yours') : hostName && t(ended ? 'sharing.from' : 'sharing.invites', {hostName});
    return (
        <View style={styles.heading}>
            {ended && (
                <StatusLabel label={t(`sharing.ended.${status}`)} tone={status === 'cancelled' ? 'error' : undefined} />
            )}
            <View style={styles.line}>
                <DateBadge date={lunch.date} faded={ended} />
                <View style={styles.texts}>
                    {who ? (
                        <Text variant="subtitle" color="muted">
                            {who}
                        </Text>
                    ) : null}
                    <Text
                        variant="headline"
                        heading={2}
                        color={ended ? 'muted' : 'text'}
                        style={status === 'cancelled' && styles.struck}>
                        {capitalised(labels.slot(lunch))}
                    </Text>
                    <Text variant="title" numberOfLines={2}>
                        {lunch.restaurant?.name ?? t('vote.question')}
                    </Text>
                    {dish ? (
                        <Text variant="subtitle" color="muted">
                            {dish}
                        </Text>
                    ) : null}
                </View>
            </View>
            {note && !ended ? (
                <View style={styles.note}>
                    <Text>{note}</Text>
                </View>
            ) : null}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    heading: {padding: GUTTER, gap: 12, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    line: {flexDirection: 'row', alignItems: 'flex-start', gap: 14},
    texts: {flex: 1},
    struck: {textDecorationLine: 'line-through'},
    note: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: 16,
        borderTopLeftRadius: 4,
        backgroundColor: colors.fill,
    },
}));
