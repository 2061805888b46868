import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useRemoveReply} from '../../queries/invitations';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {GUTTER, makeStyles} from '../../styles/theme';

type Reply = Invitation['replies'][number];

const withCompany = (name: string, {plus}: Reply): string => (plus > 0 ? `${name}\u00a0+${plus}` : name);

function Group({
    icon,
    title,
    detail,
    children,
}: {
    icon: IconName;
    title: string;
    detail?: string;
    children?: ReactNode;
}): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.group}>
            <View style={styles.icon}>
                <Icon name={icon} />
            </View>
            <View style={styles.texts}>
                <Text role="status" variant="title">
                    {title}
                </Text>
                {detail ? (
                    <Text variant="subtitle" color="muted">
                        {detail}
                    </Text>
                ) : null}
                {children}
            </View>
        </View>
    );
}

function ForGuest({lunch: {headcount, answer, hostName, replies}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const names = [
        hostName,
        ...replies.map(reply =>
            withCompany(reply.isYou ? t('sharing.guests.self', {name: reply.name}) : reply.name, reply),
        ),
    ];
    return (
        <Group
            icon="user-group"
            title={t('sharing.guests.in', {count: headcount})}
            detail={answer ? names.filter(Boolean).join(', ') : t('sharing.guests.answerToSee')}
        />
    );
}

function ForHost({lunch: {token, headcount, replies}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const removal = useRemoveReply(token);
    const coming = replies.filter(({answer}) => answer === 'in');
    const absent = replies.filter(({answer}) => answer === 'out');

    async function remove({id, name}: Reply): Promise<void> {
        const title = t('sharing.guests.removeQuestion', {name});
        const message = t('sharing.guests.removeDetail');
        if (await confirm({title, message, label: t('sharing.guests.remove'), destructive: true})) {
            removal.mutate(id);
        }
    }

    const chips = (label: string, some: Reply[]): ReactNode =>
        some.length > 0 && (
            <View style={styles.chips}>
                <ChipGroup label={label}>
                    {some.map(reply => (
                        <Chip
                            key={reply.id}
                            label={withCompany(reply.name, reply)}
                            aria-label={t('sharing.guests.removeNamed', {name: reply.name})}
                            endIcon="xmark"
                            onPress={ifOnline(() => remove(reply))}
                        />
                    ))}
                </ChipGroup>
            </View>
        );
    const notes = replies.flatMap(({name, note}) => (note ? t('sharing.notes.line', {name, note}) : []));
    const titleIn = t('sharing.guests.in', {count: headcount});
    const titleOut = t('sharing.guests.out', {count: absent.length});
    return (
        <>
            <Group
                icon="user-group"
                title={titleIn}
                detail={t(coming.length > 0 ? 'sharing.guests.youAnd' : 'sharing.guests.onlyYou')}>
                {chips(titleIn, coming)}
            </Group>
            {absent.length > 0 && (
                <Group icon="user-xmark" title={titleOut}>
                    {chips(titleOut, absent)}
                </Group>
            )}
            {notes.length > 0 && (
                <Group icon="comment" title={t('sharing.notes.title')}>
                    {notes.map(note => (
                        <Text key={note} variant="subtitle">
                            {note}
                        </Text>
                    ))}
                </Group>
            )}
        </>
    );
}

/** The headcount, and the names that the server lets this user see. */
export function Guests({lunch}: {lunch: Invitation}): ReactNode {
    return lunch.isHost ? <ForHost lunch={lunch} /> : <ForGuest lunch={lunch} />;
}

const useStyles = makeStyles(({colors}) => ({
    group: {
        flexDirection: 'row',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    icon: {width: 24, height: 22, alignItems: 'center', justifyContent: 'center'},
    texts: {flex: 1},
    chips: {marginTop: 4, marginBottom: -4},
}));
