import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {useComingInvitations} from '../../queries/comingInvitations';
import {useToday} from '../../services/clock';
import {GUTTER, makeStyles} from '../../styles/theme';
import {useLunchSummary} from './useLunchSummary';

function LunchLine({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const {place, facts, trouble} = useLunchSummary(lunch);
    const {token, time, status} = lunch;
    return (
        <Touchable
            testID="todays-lunch"
            feedback="dim"
            accessibilityHint={t('sharing.todaysLunch')}
            onPress={() => navigation.push('Sharing/Invitation', {token})}
            style={styles.line}>
            <Icon name={status === 'voting' ? 'check-to-slot' : 'utensils'} size={16} color="info" />
            <View style={styles.texts}>
                <Text variant="title" color="info" numberOfLines={2}>
                    {`${time} · ${place}`}
                </Text>
                <View style={styles.facts}>
                    <Text variant="caption" color="info">
                        {facts.join(' · ')}
                    </Text>
                    {trouble ? <StatusLabel tone="warning" label={trouble} /> : null}
                </View>
            </View>
            <Icon name="chevron-right" size={13} color="info" />
        </Touchable>
    );
}

/** The lunch that the user hosts or is in for today. With none, it takes no room. */
export function TodaysLunch(): ReactNode {
    const today = useToday();
    return useComingInvitations()
        .data?.filter(({date, answer, status}) => date === today && answer === 'in' && status !== 'cancelled')
        .map(lunch => <LunchLine key={lunch.id} lunch={lunch} />);
}

const useStyles = makeStyles(({colors}) => ({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
        backgroundColor: colors.infoTint,
    },
    texts: {flex: 1},
    facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
}));
