import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {StatusLabel} from '../../../components/StatusLabel';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormat} from '../../../components/useFormat';
import {useLargeText} from '../../../components/useLargeText';
import {useNavigation} from '../../../navigation/useNavigation';
import {GUTTER, makeStyles} from '../../../styles/theme';
import {useWhyNoMenu} from '../../Restaurant/useWhyNoMenu';
import {OptionMenu} from './OptionMenu';
import {standingOf, type VoteOption} from './standing';

const BOX = 24;
const INDENT = GUTTER + BOX + 12;

interface Props {
    lunch: Invitation;
    option: VoteOption;
    ticked: boolean;
    onToggle: () => void;
    /** The host's buttons. */
    children?: ReactNode;
}

/** The count and, for the host, the names behind it. */
function Tally({lunch, option}: Pick<Props, 'lunch' | 'option'>): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {id} = option.restaurant;
    const standing = standingOf(lunch, option);
    const voters = [
        ...(lunch.own?.votes.includes(id) ? [t('vote.you')] : []),
        ...lunch.replies.filter(({answer, votes}) => answer === 'in' && votes.includes(id)).map(({name}) => name),
    ];
    const showsVoters = lunch.isHost && voters.length > 0;
    return (
        <View style={[styles.tally, showsVoters && styles.wholeLine]}>
            <Text variant="subtitle" color={option.votes > 0 ? 'text' : 'muted'} style={styles.count}>
                {t('vote.votes', {count: option.votes})}
            </Text>
            {standing && <StatusLabel tone="success" label={t(`vote.${standing}`)} />}
            {showsVoters && (
                <Text variant="subtitle" color="muted">
                    {voters.join(', ')}
                </Text>
            )}
        </View>
    );
}

/** One place of a vote. Its name and menu are one large checkbox. */
export function Option({lunch, option, ticked, onToggle, children}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const format = useFormat();
    const navigation = useNavigation();
    const whyNoMenu = useWhyNoMenu();
    const largeText = useLargeText();
    const {restaurant, menu} = option;
    return (
        <View testID="vote-option" style={styles.option}>
            <Touchable role="checkbox" aria-checked={ticked} onPress={onToggle} style={styles.choice}>
                <View style={[styles.box, ticked && styles.tickedBox]}>
                    {ticked && <Icon name="check" size={14} color="onPrimary" />}
                </View>
                <View style={styles.texts}>
                    <View style={!largeText && styles.head}>
                        <Text variant="dish" style={!largeText && styles.name}>
                            {restaurant.name}
                        </Text>
                        {menu && menu.price !== null && <Text variant="dish">{format.price(menu.price)}</Text>}
                    </View>
                    {menu ? (
                        <OptionMenu menu={menu} />
                    ) : (
                        <Text variant="subtitle" color="muted">
                            {whyNoMenu(restaurant, true, lunch.date)}
                        </Text>
                    )}
                </View>
            </Touchable>
            <View style={styles.foot}>
                <Tally lunch={lunch} option={option} />
                <View style={styles.actions}>
                    <IconButton
                        icon="circle-info"
                        size={18}
                        color="muted"
                        label={t('vote.detailsNamed', {name: restaurant.name})}
                        onPress={() => navigation.push('Restaurant/Detail', {id: restaurant.id, date: lunch.date})}
                    />
                    {children}
                </View>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    option: {paddingBottom: 8, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    choice: {flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 4},
    box: {
        width: BOX,
        height: BOX,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 6,
        borderWidth: 2,
        borderColor: colors.muted,
    },
    tickedBox: {borderColor: colors.primary, backgroundColor: colors.primary},
    texts: {flex: 1, gap: 2},
    head: {flexDirection: 'row', gap: 12},
    name: {flex: 1},
    foot: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: INDENT, paddingRight: 4},
    tally: {flexGrow: 1, flexBasis: 80, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    count: {fontWeight: '600'},
    wholeLine: {flexBasis: '100%', paddingTop: 6, paddingRight: GUTTER - 4},
    actions: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto'},
}));
