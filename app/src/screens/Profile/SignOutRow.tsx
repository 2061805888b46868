import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {confirm} from '../../services/dialog';
import {signOut} from '../../services/signOuts';

export function SignOutRow(): ReactNode {
    const {t} = useTranslation();
    const label = t('signIn.signOut');

    async function askFirst(): Promise<void> {
        if (
            await confirm({
                title: t('signIn.signOutTitle'),
                message: t('signIn.signOutMessage'),
                label,
                destructive: true,
            })
        ) {
            await signOut();
        }
    }

    return <Row icon="right-from-bracket" title={label} destructive onPress={askFirst} />;
}
