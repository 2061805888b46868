import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {clearHistory} from '../../queries/discovery';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';
import {showToast} from '../../services/toast';

export function ClearHistoryRow(): ReactNode {
    const {t} = useTranslation();
    const {mutate} = useMutation({
        mutationFn: clearHistory,
        onSuccess: () => showToast(t('discovery.history.cleared')),
    });

    async function askFirst(): Promise<void> {
        const question = {title: t('discovery.history.title'), message: t('discovery.history.message')};
        if (await confirm({...question, label: t('discovery.history.clear'), destructive: true})) {
            mutate();
        }
    }

    return <Row icon="eraser" title={t('discovery.history.row')} chevron={false} onPress={ifOnline(askFirst)} />;
}
