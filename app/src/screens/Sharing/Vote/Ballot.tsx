import type {Invitation} from '@dailymenu/core/api/invitations';
import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Row} from '../../../components/Row';
import {SampleBanner} from '../../../components/SampleBanner';
import {Screen} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {useUndoOffer} from '../../../components/useUndoOffer';
import {useNavigation} from '../../../navigation/useNavigation';
import {idOf} from '../../../queries/answers';
import {useAnswer} from '../../../queries/invitations';
import {ifOnline} from '../../../services/ifOnline';
import {GUTTER} from '../../../styles/theme';
import {AnswerBar} from '../AnswerBar';
import {CalendarRow} from '../CalendarRow';
import {Guests} from '../Guests';
import {HostRows} from '../HostTools';
import {LunchHeading} from '../LunchHeading';
import {OwnReplyRow} from '../OwnReplyRow';
import {ConfirmBar, OptionControls} from './HostControls';
import {Option} from './Option';
import {useTicks} from './useTicks';

/** Tells a guest who is in what has been counted for them. */
function OwnVote({lunch: {token, isHost, answer, own, options}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const answering = useAnswer(token);
    if (isHost || answer !== 'in' || !own || options.length === 0) {
        return null;
    }
    if (own.anyWillDo || own.votes.length > 0) {
        return <Banner tone="success" message={t(own.anyWillDo ? 'vote.yours.any' : 'vote.yours.ticked')} />;
    }
    const any = {label: t('vote.any'), onPress: ifOnline(() => answering.mutate({answer, votes: []}))};
    return <Banner tone="warning" message={t('vote.yours.dropped')} action={any} />;
}

function AnyWillDoRow({lunch: {isHost, anyVotes, replies}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const names = replies.filter(({answer, anyWillDo}) => answer === 'in' && anyWillDo).map(({name}) => name);
    return (
        anyVotes > 0 && (
            <Row
                icon="check-double"
                title={t('vote.anyVotes', {count: anyVotes})}
                subtitle={isHost ? names.join(', ') : undefined}
            />
        )
    );
}

/** An invitation while its place is being voted on. */
export function Ballot({lunch, notice}: {lunch: Invitation; notice: ReactNode}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {ticked, toggle} = useTicks(lunch);
    const offerUndo = useUndoOffer();
    const {token, options, isHost} = lunch;
    return (
        <Screen
            notice={
                <>
                    <OwnVote lunch={lunch} />
                    {notice}
                </>
            }
            footer={isHost ? <ConfirmBar lunch={lunch} /> : <AnswerBar lunch={lunch} votes={ticked} />}>
            <SampleBanner />
            <LunchHeading lunch={lunch} />
            {options.length > 0 ? (
                <SectionHeader title={t('vote.tickAll')} />
            ) : (
                <Banner tone="warning" message={t('vote.noneLeft')} />
            )}
            {options.map(option => (
                <Option
                    key={idOf(option)}
                    lunch={lunch}
                    option={option}
                    ticked={ticked.includes(idOf(option))}
                    onToggle={ifOnline(() => toggle(idOf(option)))}>
                    {isHost && <OptionControls lunch={lunch} option={option} offerUndo={offerUndo} />}
                </Option>
            ))}
            <AnyWillDoRow lunch={lunch} />
            {isHost && options.length < VOTE_OPTIONS.max && (
                <Row
                    icon="plus"
                    title={t('vote.add')}
                    onPress={ifOnline(() => navigation.push('Sharing/ChangePlace', {token}))}
                />
            )}
            {options.some(({menu}) => menu?.courses.some(course => course.diets?.length)) && (
                <Text variant="caption" color="muted" style={styles.advice}>
                    {t('detail.confirmAllergy')}
                </Text>
            )}
            <SectionHeader title={t('sharing.guests.title')} />
            <Guests lunch={lunch} />
            <OwnReplyRow lunch={lunch} />
            <CalendarRow lunch={lunch} />
            <HostRows lunch={lunch} />
        </Screen>
    );
}

const styles = StyleSheet.create({advice: {paddingHorizontal: GUTTER, paddingVertical: 12}});
