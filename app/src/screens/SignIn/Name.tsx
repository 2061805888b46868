import {userChangesSchema} from '@dailymenu/core/api/accounts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormScreen} from '../../components/forms/FormScreen';
import {useForm} from '../../components/forms/useForm';
import {updateUser} from '../../queries/account';
import {useUser} from '../../services/session';
import {signOut} from '../../services/signOuts';
import {NameField} from './NameField';
import {StepHeader} from './StepHeader';

export default function Name(): ReactNode {
    const {t} = useTranslation();
    // The operator's import makes its owner a manager before their first sign-in.
    const role = useUser().roles.includes('manager') ? 'manager' : 'diner';
    const form = useForm({
        schema: userChangesSchema,
        initialValues: {displayName: '', role},
        toInput: values => ({displayName: values.displayName, roles: ['diner', values.role]}),
        onSubmit: updateUser,
    });
    return (
        <FormScreen form={form} submitLabel={t('common.continue')}>
            <StepHeader icon="utensils" title={t('signIn.nameTitle')} message={t('signIn.nameMessage')} />
            <NameField />
            <ChoiceField
                name="role"
                label={t('signIn.role')}
                hint={t(form.values.role === 'manager' ? 'signIn.managerHint' : 'signIn.dinerHint')}
                choices={[
                    {value: 'diner', label: t('signIn.diner'), icon: 'utensils'},
                    {value: 'manager', label: t('signIn.manager'), icon: 'store'},
                ]}
            />
            <Button variant="plain" label={t('signIn.otherAddress')} onPress={signOut} />
        </FormScreen>
    );
}
