import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {deleteAccount} from '../../queries/account';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {useUser} from '../../services/session';

export function DeleteAccountRow(): ReactNode {
    const {t} = useTranslation();
    const {roles} = useUser();
    const deletion = useMutation({mutationFn: deleteAccount});

    async function askFirst(): Promise<void> {
        const restaurants = roles.includes('manager') ? ` ${t('profile.deletion.restaurants')}` : '';
        const confirmed = await confirm({
            title: t('profile.deletion.question'),
            message: t('profile.deletion.message') + restaurants,
            label: t('profile.deletion.confirm'),
            destructive: true,
        });
        if (confirmed) {
            deletion.mutate();
        }
    }

    return (
        <Row
            icon="trash-can"
            title={t('profile.deletion.title')}
            destructive
            disabled={deletion.isPending}
            onPress={ifOnline(askFirst)}
        />
    );
}
