import {fieldMessages, type FieldMessages} from '@dailymenu/core/validation';
import {getIn, useFormik, type FormikProps, type FormikValues} from 'formik';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ZodType} from 'zod';
import {ApiError} from '../../services/apiError';
import {reportCrash} from '../../services/crashReports';
import {useOnline} from '../../services/online';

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
    /** What to show now, by field path: the schema's messages once a submit was tried, and the server's. */
    messages: FieldMessages;
    /** Why the last submit failed, when no field is to blame. */
    failure?: unknown;
}

function blamedFields({code, message, fields}: ApiError, fieldOf: Record<string, string>): FieldMessages {
    const field = fieldOf[code];
    return field ? {[field]: message} : fields;
}

/**
 * An invalid value stays marked until it changes. Any other failure goes when any value changes, since a time may be
 * refused for its day.
 */
export function useForm<Values extends FormikValues, Parsed>({
    schema,
    initialValues,
    toInput = values => values,
    fieldOf = {},
    onSubmit,
}: Options<Values, Parsed>): Form<Values> {
    const {t} = useTranslation();
    const online = useOnline();
    const [failed, setFailed] = useState<{error: unknown; values: Values}>();
    const shown = useRef(initialValues);
    const faultsOf = (values: Values): FieldMessages =>
        fieldMessages(schema.safeParse(toInput(values)).error?.issues ?? [], t);
    const formik = useFormik<Values>({
        initialValues,
        validate: values => faultsOf(values) as object,
        // Formik would judge two changes in one tap by the second alone, so the messages are worked out below.
        validateOnChange: false,
        async onSubmit(values) {
            setFailed(undefined);
            try {
                await onSubmit(schema.parse(toInput(values)));
            } catch (error) {
                setFailed({error, values: shown.current});
                if (!(error instanceof ApiError)) {
                    reportCrash(error);
                }
            }
        },
    });
    shown.current = formik.values;

    useEffect(() => {
        if (online) {
            setFailed(last => (last?.error instanceof ApiError && last.error.code === 'offline' ? undefined : last));
        }
    }, [online]);

    const wasTried = formik.submitCount > 0;
    const {error, values: tried} = (wasTried && failed) || {};
    const refused = Object.entries(error instanceof ApiError ? blamedFields(error, fieldOf) : {});
    const isUnchanged = tried === formik.values;
    const isInvalid = error instanceof ApiError && error.code === 'invalid';
    const standing = refused.filter(([path]) =>
        isInvalid ? getIn(formik.values, path) === getIn(tried, path) : isUnchanged,
    );
    return {
        ...formik,
        messages: {...Object.fromEntries(standing), ...(wasTried && faultsOf(formik.values))},
        failure: refused.length === 0 && isUnchanged ? error : undefined,
    };
}
