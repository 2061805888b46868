import {fieldMessages, type FieldMessages} from '@dailymenu/core/validation';
import {getIn, useFormik, type FormikProps, type FormikValues} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';
import {ApiError} from '../../services/apiError';
import {reportCrash} from '../../services/crashReports';

interface Options<Values, Parsed> {
    schema: ZodType<Parsed>;
    initialValues: Values;
    /** Turns what the fields hold into what the schema takes, where they differ. */
    toInput?: (values: Values) => unknown;
    /** For refusals that name no field, the field to show them beside, by error code. */
    fieldOf?: Record<string, string>;
    /** If it rejects, the form shows why and keeps what was typed. */
    onSubmit: (parsed: Parsed) => unknown;
}

export interface Form<Values = FormikValues> extends FormikProps<Values> {
    /** What to show now, by field path: the schema's messages once a submit was tried, then the server's. */
    messages: FieldMessages;
    /** Why the last submit failed, when no field is to blame. */
    failure?: unknown;
}

function blamedFields({code, message, fields}: ApiError, fieldOf: Record<string, string>): FieldMessages {
    const field = fieldOf[code];
    return field ? {[field]: message} : fields;
}

export function useForm<Values extends FormikValues, Parsed>({
    schema,
    initialValues,
    toInput = values => values,
    fieldOf = {},
    onSubmit,
}: Options<Values, Parsed>): Form<Values> {
    const {t} = useTranslation();
    const [failed, setFailed] = useState<{error: unknown; values: Values}>();
    const formik = useFormik<Values>({
        initialValues,
        validate: values => fieldMessages(schema.safeParse(toInput(values)).error?.issues ?? [], t) as object,
        async onSubmit(values) {
            setFailed(undefined);
            try {
                await onSubmit(schema.parse(toInput(values)));
            } catch (error) {
                setFailed({error, values});
                if (!(error instanceof ApiError)) {
                    reportCrash(error);
                }
            }
        },
    });

    const refused = Object.entries(failed?.error instanceof ApiError ? blamedFields(failed.error, fieldOf) : {});
    const stillRefused = refused.filter(([path]) => getIn(formik.values, path) === getIn(failed?.values, path));
    return {
        ...formik,
        messages: {
            ...Object.fromEntries(stillRefused),
            ...(formik.submitCount > 0 && (formik.errors as FieldMessages)),
        },
        failure: refused.length === 0 ? failed?.error : undefined,
    };
}
