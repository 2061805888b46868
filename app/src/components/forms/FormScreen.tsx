import type {FormikValues} from 'formik';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isTransient, messageOf} from '../../services/apiError';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Screen, type ScreenProps} from '../Screen';
import type {Form} from './useForm';
import {FormContext} from './useFormField';

/** With more fields than this, the one at fault may be out of sight. */
const FIELDS_IN_SIGHT = 2;

interface Props<Values> extends Omit<ScreenProps, 'notice'> {
    form: Form<Values>;
    submitLabel: string;
}

/** A screen of fields with its submit button pinned below. `footer` adds to that button. */
export function FormScreen<Values extends FormikValues>({
    form,
    submitLabel,
    padded = true,
    footer,
    children,
}: Props<Values>): ReactNode {
    const {t} = useTranslation();
    const [fields, setFields] = useState<string[]>([]);
    const register = useCallback((name: string) => {
        setFields(names => [...names, name]);
        return () => setFields(names => names.filter(other => other !== name));
    }, []);

    function submit(): void {
        if (!form.isSubmitting) {
            void form.submitForm();
        }
    }

    function notice(): ReactNode {
        if (form.failure) {
            const retry = isTransient(form.failure) ? {label: t('common.retry'), onPress: submit} : undefined;
            return <Banner tone="error" message={messageOf(form.failure)} action={retry} />;
        }
        const faults = Object.entries(form.messages);
        const withoutField = faults.find(([path]) => !fields.includes(path))?.[1];
        const outOfSight = faults.length > 0 && fields.length > FIELDS_IN_SIGHT;
        return (
            (withoutField || outOfSight) && <Banner tone="error" message={withoutField ?? t('common.checkFields')} />
        );
    }

    return (
        <FormContext value={{form: form as unknown as Form, submit, register}}>
            <Screen
                padded={padded}
                notice={notice()}
                footer={
                    <>
                        <Button label={submitLabel} busy={form.isSubmitting} onPress={submit} />
                        {footer}
                    </>
                }>
                {children}
            </Screen>
        </FormContext>
    );
}
