import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Row} from '../../components/Row';
import {shareInvitation, useUntoldMoves} from '../../components/sharing/messages';
import {useNavigation} from '../../navigation/useNavigation';
import {useCancelLunch} from '../../queries/invitations';
import {useToday} from '../../services/clock';
import {choose} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';

/** Guests with an account are notified of a change. The others hear of it from the host alone. */
export function HostNotices({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const today = useToday();
    const moved = useUntoldMoves(moves => moves[lunch.token] && lunch.status === 'open');
    const cancelled = lunch.status === 'cancelled' && lunch.date >= today;
    return (
        lunch.isHost &&
        (moved || cancelled) && (
            <Banner
                tone="info"
                icon="bullhorn"
                message={t(moved ? 'sharing.tell.moved' : 'sharing.tell.cancelled')}
                action={{label: t('sharing.tell.action'), onPress: () => shareInvitation(lunch)}}
            />
        )
    );
}

export function HostRows({lunch: {token, status, isHost, booking}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const cancellation = useCancelLunch(token);

    async function cancel(): Promise<void> {
        const decision = await choose<'keep' | 'cancel'>({
            title: t('sharing.cancel.question'),
            message: booking ? t('sharing.cancel.tableToo', {size: booking.partySize}) : t('sharing.cancel.detail'),
            choices: booking
                ? [
                      {value: 'cancel', label: t('sharing.cancel.both'), destructive: true},
                      {value: 'keep', label: t('sharing.cancel.keepTable'), destructive: true},
                  ]
                : [{value: 'cancel', label: t('sharing.cancel.title'), destructive: true}],
            cancelLabel: t('sharing.cancel.keepLunch'),
        });
        if (decision) {
            cancellation.mutate(decision);
        }
    }

    if (!isHost || (status !== 'open' && status !== 'hidden')) {
        return null;
    }
    return (
        <>
            {status === 'open' && (
                <Row
                    icon="clock"
                    title={t('sharing.change.title')}
                    onPress={ifOnline(() => navigation.push('Sharing/Change', {token}))}
                />
            )}
            <Row icon="calendar-xmark" destructive title={t('sharing.cancel.title')} onPress={ifOnline(cancel)} />
        </>
    );
}
