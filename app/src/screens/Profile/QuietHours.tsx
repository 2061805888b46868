import {timeField} from '@dailymenu/core/api/fields';
import {because} from '@dailymenu/core/validation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/forms/FormScreen';
import {TimeField} from '../../components/forms/TimeField';
import {useForm} from '../../components/forms/useForm';
import {Text} from '../../components/Text';
import {useNavigation} from '../../navigation/useNavigation';
import {updateUser, useUpdateUser} from '../../queries/account';
import {useUser} from '../../services/session';

/** The server reads equal times as no quiet hours, which is not what someone who saves them wants. */
const schema = z
    .object({quietStart: timeField, quietEnd: timeField})
    .refine(hours => hours.quietStart !== hours.quietEnd, {
        path: ['quietEnd'],
        ...because('notifications.quiet.sameTime'),
    });

export default function QuietHours(): ReactNode {
    const {t} = useTranslation();
    const {back} = useNavigation();
    const {quietStart, quietEnd} = useUser();
    const removal = useUpdateUser();
    const form = useForm({
        schema,
        initialValues: {quietStart: quietStart ?? '22:00', quietEnd: quietEnd ?? '08:00'},
        onSubmit: hours => updateUser(hours).then(back),
    });
    return (
        <FormScreen form={form} submitLabel={t('common.save')}>
            <Text color="muted">{t('notifications.quiet.explanation')}</Text>
            <TimeField name="quietStart" label={t('notifications.quiet.from')} />
            <TimeField name="quietEnd" label={t('notifications.quiet.until')} />
            {quietStart && (
                <Button
                    variant="plain"
                    label={t('notifications.quiet.remove')}
                    busy={removal.isPending}
                    onPress={() => removal.mutate({quietStart: null, quietEnd: null}, {onSuccess: back})}
                />
            )}
        </FormScreen>
    );
}
