import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNavigation} from '../../navigation/useNavigation';
import {ifOnline} from '../../services/ifOnline';
import {GUTTER, makeStyles} from '../../styles/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** Opens a new vote, filled up to three places from the present search. */
export function SuggestVoteRow(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Touchable onPress={ifOnline(() => navigation.push('Sharing/NewVote', {fill: 'suggested'}))} style={styles.row}>
            <Icon name="check-to-slot" size={16} color="primary" />
            <Text variant="subtitle" color="primary" style={styles.label}>
                {t('vote.suggest')}
            </Text>
            <Icon name="chevron-right" size={13} />
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    label: {flex: 1, fontWeight: '600'},
}));
