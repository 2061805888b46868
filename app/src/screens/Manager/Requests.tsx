import type {BookingRequest} from '@dailymenu/core/api/bookings';
import {canBecome} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingRow} from '../../components/bookings/BookingRow';
import {useSlotLabels} from '../../components/bookings/useSlotLabels';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {StaleBanner} from '../../components/StaleBanner';
import {useScreenVisible} from '../../navigation/screenContext';
import {useAnswerRequest, useBlockedDiners, useBookingRequests, useSetBlocked} from '../../queries/managerRequests';
import {useNow} from '../../services/clock';
import {choose, confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {showToast} from '../../services/toast';
import {BlockedDiners} from './BlockedDiners';

function Request({request}: {request: BookingRequest}): ReactNode {
    const {t} = useTranslation();
    const answer = useAnswerRequest();
    const awaitsAnswer = canBecome(request, 'accepted', useNow());
    const when = useSlotLabels().slot(request);
    const blocking = useSetBlocked();
    const blockedDiners = useBlockedDiners(useScreenVisible());
    const {id, userId, status, replaces} = request;
    const name = userId ? request.dinerName : t('bookings.deletedDiner');
    const offersBlock = userId && status === 'cancelled' && !blockedDiners.some(diner => diner.id === userId);
    // A recycled row keeps its mutation.
    const sending = answer.isPending && answer.variables.id === id ? answer.variables.status : undefined;
    const named = (label: string): {label: string; 'aria-label': string} => ({
        label,
        'aria-label': t('manager.requests.answerFor', {answer: label, name, when}),
    });

    /** The answered row moves down the list, perhaps out of sight. The mutation shows a refusal by itself. */
    function send(status: 'accepted' | 'declined'): void {
        const done = t('manager.requests.answerFor', {answer: t(`bookings.status.${status}`), name, when});
        answer.mutateAsync({id, status}).then(
            () => showToast(done),
            () => undefined,
        );
    }

    async function block(): Promise<void> {
        const question = {title: t('bookings.block.question', {name}), message: t('bookings.block.detail')};
        if (userId && (await confirm({...question, label: t('bookings.block.button'), destructive: true}))) {
            blocking.mutate(
                {id: userId, blocked: true},
                {onSuccess: () => showToast(t('bookings.block.done', {name}))},
            );
        }
    }

    async function decline(): Promise<void> {
        const decision = await choose({
            title: t(replaces ? 'bookings.change.declineTitle' : 'manager.requests.declineTitle'),
            message: `${name}\n${replaces ? t('bookings.change.tableStands', {size: replaces.partySize}) : when}`,
            choices: [
                {value: 'decline', label: t('manager.requests.decline'), destructive: true},
                {value: 'block', label: t('bookings.block.andDecline'), destructive: true},
            ],
        });
        if (decision === 'block') {
            await block();
        } else if (decision) {
            answer.mutate({id, status: 'declined'});
        }
    }

    return (
        <BookingRow booking={request} title={name} subtitle={request.restaurantName}>
            {awaitsAnswer && (
                <>
                    <Button
                        variant="destructive"
                        {...named(t('manager.requests.decline'))}
                        busy={sending === 'declined'}
                        onPress={ifOnline(decline)}
                    />
                    <Button
                        {...named(t('manager.requests.accept'))}
                        busy={sending === 'accepted'}
                        onPress={ifOnline(() => send('accepted'))}
                    />
                </>
            )}
            {offersBlock ? (
                <Button variant="plain" {...named(t('bookings.block.button'))} onPress={ifOnline(block)} />
            ) : null}
        </BookingRow>
    );
}

export default function Requests(): ReactNode {
    const {t} = useTranslation();
    const query = useBookingRequests(useScreenVisible());
    return (
        <>
            <PagedList
                query={query}
                keyExtractor={request => request.id}
                renderItem={({item}) => <Request request={item} />}
                ListHeaderComponent={BlockedDiners}
                // An answered request moves down the list, and the view must not follow it.
                maintainVisibleContentPosition={{disabled: true}}
                empty={
                    <EmptyState
                        icon="calendar-check"
                        title={t('manager.requests.emptyTitle')}
                        message={t('manager.requests.emptyMessage')}
                    />
                }
            />
            <StaleBanner query={query} />
        </>
    );
}
