import type {Passkey} from '@dailymenu/core/api/passkeys';
import {parisDate} from '@dailymenu/core/parisTime';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {StaleBanner} from '../../components/StaleBanner';
import {useFormat} from '../../components/useFormat';
import {useAddPasskey, usePasskeys, usePasskeySupport, useRemovePasskey} from '../../queries/passkeys';
import {useToday} from '../../services/clock';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';

function PasskeyRow({id, createdAt, lastUsedAt}: Passkey): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const thisYear = useToday().slice(0, 4);
    const removal = useRemovePasskey();

    function dayOf(instant: string): {date: string} {
        const day = parisDate(new Date(instant));
        return {date: format.date(day, 'short') + (day.startsWith(thisYear) ? '' : ` ${day.slice(0, 4)}`)};
    }

    async function askFirst(): Promise<void> {
        const confirmed = await confirm({
            title: t('profile.passkeys.removeTitle'),
            message: t('profile.passkeys.removeMessage'),
            label: t('profile.passkeys.remove'),
            destructive: true,
        });
        if (confirmed) {
            removal.mutate(id);
        }
    }

    return (
        <Row
            icon="key"
            title={t('profile.passkeys.addedOn', dayOf(createdAt))}
            subtitle={lastUsedAt ? t('profile.passkeys.usedOn', dayOf(lastUsedAt)) : t('profile.passkeys.unused')}
            end={
                <IconButton
                    icon="trash-can"
                    color="error"
                    size={18}
                    label={t('profile.passkeys.removeOne', dayOf(createdAt))}
                    onPress={ifOnline(askFirst)}
                />
            }
        />
    );
}

export default function Passkeys(): ReactNode {
    const {t} = useTranslation();
    const query = usePasskeys();
    const {usable, obstacle} = usePasskeySupport();
    const adding = useAddPasskey();
    const addButton = (
        <Button icon="plus" label={t('profile.passkeys.add')} busy={adding.isPending} onPress={() => adding.mutate()} />
    );
    return (
        <Screen footer={usable && addButton}>
            <StaleBanner query={query} />
            {obstacle && <Banner tone="info" message={obstacle} />}
            <QueryState query={query}>
                {({items}) =>
                    items.length > 0 ? (
                        items.map(passkey => <PasskeyRow key={passkey.id} {...passkey} />)
                    ) : (
                        <EmptyState
                            icon="key"
                            title={t('profile.passkeys.none')}
                            message={t('profile.passkeys.purpose')}
                        />
                    )
                }
            </QueryState>
        </Screen>
    );
}
