import {getIn} from 'formik';
import {createContext, useContext, useEffect} from 'react';
import type {Form} from './useForm';

interface FormContextValue {
    form: Form;
    submit: () => void;
    /** Notes that a field is on screen, until the returned function is called. */
    register: (name: string) => () => void;
}

export const FormContext = createContext<FormContextValue | null>(null);

interface FormField<Value> {
    value: Value;
    setValue: (value: Value) => void;
    error?: string;
    submit: () => void;
}

/** Binds a control to the value at a dotted path (`courses.0.name`) of the form around it. */
export function useFormField<Value>(name: string): FormField<Value> {
    const context = useContext(FormContext);
    if (!context) {
        throw new Error('A field belongs inside a FormScreen.');
    }
    const {form, submit, register} = context;
    useEffect(() => register(name), [register, name]);
    return {
        value: getIn(form.values, name),
        setValue: value => void form.setFieldValue(name, value),
        error: form.messages[name],
        submit,
    };
}
