import {LANGUAGES} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {choose} from '../../services/dialog';
import {useLanguageChoice} from '../../services/language';

export function LanguageRow(): ReactNode {
    const {t} = useTranslation();
    const title = t('profile.language.title');
    const choices = [null, ...LANGUAGES].map(value => ({value, label: t(`profile.language.${value ?? 'device'}`)}));
    const current = useLanguageChoice(state => state.choice);

    async function change(): Promise<void> {
        const choice = await choose({title, choices});
        if (choice !== undefined) {
            useLanguageChoice.setState({choice});
        }
    }

    return <Row icon="globe" title={title} subtitle={t(`profile.language.${current ?? 'device'}`)} onPress={change} />;
}
