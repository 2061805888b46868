import {userChangesSchema} from '@dailymenu/core/api/accounts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/forms/FormScreen';
import {useForm} from '../../components/forms/useForm';
import {useNavigation} from '../../navigation/useNavigation';
import {updateUser} from '../../queries/account';
import {useUser} from '../../services/session';
import {NameField} from '../SignIn/NameField';

export default function Name(): ReactNode {
    const {t} = useTranslation();
    const {back} = useNavigation();
    const form = useForm({
        schema: userChangesSchema,
        initialValues: {displayName: useUser().displayName},
        onSubmit: changes => updateUser(changes).then(back),
    });
    return (
        <FormScreen form={form} submitLabel={t('common.save')}>
            <NameField submits />
        </FormScreen>
    );
}
