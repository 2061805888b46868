import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {deleteAccount} from '../../queries/account';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {useUser} from '../../services/session';
import {showToast} from '../../services/toast';

export function DeleteAccountRow(): ReactNode {
    const {t} = useTranslation();
    const {id, roles} = useUser();
    const deletion = useMutation({mutationFn: deleteAccount, onSuccess: () => showToast(t('profile.deletion.done'))});

    async function askFirst(): Promise<void> {
        const restaurants = roles.includes('manager') ? ` ${t('profile.deletion.restaurants')}` : '';
        const confirmed = await confirm({
            title: t('profile.deletion.question'),
            message: t('profile.deletion.message') + restaurants,
            label: t('profile.deletion.confirm'),
            destructive: true,
        });
        if (confirmed) {
            deletion.mutate(id);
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
