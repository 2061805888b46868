import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/forms/TextField';

export function NameField({submits}: {submits?: boolean}): ReactNode {
    const {t} = useTranslation();
    return (
        <TextField
            name="displayName"
            label={t('signIn.name')}
            hint={t('signIn.nameHint')}
            autoComplete="given-name"
            autoCapitalize="words"
            submits={submits}
        />
    );
}
