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
import {useAnswerRequest, useBookingRequests} from '../../queries/managerRequests';
import {useNow} from '../../services/clock';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {showToast} from '../../services/toast';

function Request({request}: {request: BookingRequest}): ReactNode {
    const {t} = useTranslation();
    const answer = useAnswerRequest();
    const awaitsAnswer = canBecome(request, 'accepted', useNow());
    const when = useSlotLabels().slot(request);
    const {id, dinerName: name} = request;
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

    async function decline(): Promise<void> {
        const question = {title: t('manager.requests.declineTitle'), message: `${name}\n${when}`};
        if (await confirm({...question, label: t('manager.requests.decline'), destructive: true})) {
            send('declined');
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
