import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {useUpdateUser} from '../../queries/account';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';

export function BecomeManagerRow(): ReactNode {
    const {t} = useTranslation();
    const update = useUpdateUser();
    const title = t('profile.becomeManager.title');

    async function askFirst(): Promise<void> {
        if (await confirm({title, message: t('profile.becomeManager.message'), label: t('common.continue')})) {
            update.mutate({roles: ['diner', 'manager']});
        }
    }

    return (
        <Row icon="store" title={title} subtitle={t('profile.becomeManager.subtitle')} onPress={ifOnline(askFirst)} />
    );
}
