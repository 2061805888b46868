// What is left of a vote once a place has been chosen.
import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Row} from '../../../components/Row';
import {idOf} from '../../../queries/answers';
import {useAnswer} from '../../../queries/invitations';
import {ifOnline} from '../../../services/ifOnline';
import {isOpen, needsAnotherPlace} from '../lunch';
import {useChangeRestaurant} from '../useChangeRestaurant';

/** For a guest whose choices lost: they are still counted, unless they say otherwise. */
export function VotedElsewhereBanner({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const answering = useAnswer(lunch.token);
    return (
        isOpen(lunch) &&
        lunch.votedElsewhere && (
            <Banner
                tone="info"
                icon="check-to-slot"
                message={t('vote.elsewhere')}
                action={{label: t('vote.leave'), onPress: ifOnline(() => answering.mutate({answer: 'out'}))}}
            />
        )
    );
}

/** For a host whose restaurant has no table for them, or has closed. */
export function RunnerUpRow({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const {goTo} = useChangeRestaurant(lunch);
    const next = lunch.options.find(option => idOf(option) === lunch.runnerUpId);
    return (
        lunch.isHost &&
        needsAnotherPlace(lunch) &&
        next && (
            <Row
                icon="arrow-right-arrow-left"
                title={t('vote.move.runnerUp', {name: next.restaurant.name})}
                subtitle={`${t('vote.votes', {count: next.votes})} · ${t('vote.move.repliesKept')}`}
                onPress={ifOnline(() => goTo(next.restaurant))}
            />
        )
    );
}
