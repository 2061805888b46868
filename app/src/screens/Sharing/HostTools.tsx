import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import {useCancelLunch, useRenewLink} from '../../queries/invitations';
import {useToday} from '../../services/clock';
import {choose} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {askAboutTable} from './askAboutTable';
import {isStillOn, takesAnswers} from './lunch';
import {shareInvitation, untoldNews} from './shareInvitation';

/** Guests with an account are notified of a change. The others hear of it from the host alone. */
export function HostNotices({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const today = useToday();
    const cancelled = lunch.status === 'cancelled' && lunch.date >= today;
    const news = cancelled ? 'cancelled' : takesAnswers(lunch) && untoldNews(lunch);
    return (
        lunch.isHost &&
        news && (
            <Banner
                tone="info"
                icon="bullhorn"
                message={`${t(`sharing.tell.${news}`)} ${t('sharing.tell.why')}`}
                action={{label: t('sharing.tell.action'), onPress: () => shareInvitation(lunch)}}
            />
        )
    );
}

export function HostRows({lunch}: {lunch: Invitation}): ReactNode {
    const {token, status, isHost, booking} = lunch;
    const {t} = useTranslation();
    const navigation = useNavigation();
    const cancellation = useCancelLunch(token);
    const renewal = useRenewLink(token);

    async function cancel(): Promise<void> {
        const decision = await askAboutTable<'keep' | 'cancel'>(lunch, {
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

    async function renew(): Promise<void> {
        const replies = await choose({
            title: t('sharing.renew.question'),
            message: t('sharing.renew.detail'),
            choices: [
                {value: 'keep', label: t('sharing.renew.keep')},
                {value: 'remove', label: t('sharing.renew.remove'), destructive: true},
            ],
        });
        if (replies) {
            renewal.mutate(replies, {
                onSuccess(renewed) {
                    navigation.replace('Sharing/Invitation', {token: renewed.token});
                    void shareInvitation(renewed);
                },
            });
        }
    }

    if (!isHost || !isStillOn(lunch)) {
        return null;
    }
    return (
        <>
            {status !== 'voting' && (
                <Row
                    icon="store"
                    title={t('vote.move.title')}
                    onPress={ifOnline(() => navigation.push('Sharing/ChangePlace', {token}))}
                />
            )}
            {takesAnswers(lunch) && (
                <Row
                    icon="clock"
                    title={t('sharing.change.title')}
                    onPress={ifOnline(() => navigation.push('Sharing/Change', {token}))}
                />
            )}
            {takesAnswers(lunch) && (
                <Row icon="link" title={t('sharing.renew.title')} chevron={false} onPress={ifOnline(renew)} />
            )}
            <Row icon="calendar-xmark" destructive title={t('sharing.cancel.title')} onPress={ifOnline(cancel)} />
        </>
    );
}
