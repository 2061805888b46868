import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../../navigation/useNavigation';
import {CalendarRow} from './CalendarRow';
import {HostRows} from './HostTools';
import {Table} from './Table';

const ICONS = {
    unknown: 'link-slash',
    past: 'hourglass-end',
    expired: 'hourglass-end',
    cancelled: 'calendar-xmark',
    hidden: 'store-slash',
} satisfies Record<string, IconName>;

/** An invitation with no restaurant to show. Its host may still have a lunch to move, or a table to cancel. */
export function UnavailableLunch({lunch}: {lunch: Invitation | null}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const status = lunch?.status ?? 'unknown';
    const cause = status === 'open' || status === 'voting' ? 'hidden' : status;
    return (
        <Screen>
            <EmptyState
                icon={ICONS[cause]}
                title={t(`sharing.ended.${cause}`)}
                message={t(`sharing.whatNext.${cause}`)}>
                <Button variant="secondary" label={t('common.goBack')} onPress={navigation.back} />
            </EmptyState>
            {lunch?.isHost && <Table lunch={lunch} />}
            {lunch && <CalendarRow lunch={lunch} />}
            {lunch && <HostRows lunch={lunch} />}
        </Screen>
    );
}
