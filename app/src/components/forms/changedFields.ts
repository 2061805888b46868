// A form that edits what is saved must not write back a field that another device has changed meanwhile.
import {hashKey} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {Form} from './useForm';

/** The fields of `values` that differ from `base`. */
export function changedFields<Values extends object>(values: Values, base: Values): Partial<Values> {
    const names = (Object.keys(base) as (keyof Values)[]).filter(
        name => hashKey([values[name]]) !== hashKey([base[name]]),
    );
    return Object.fromEntries(names.map(name => [name, values[name]])) as Partial<Values>;
}

/** Gives the fields that are still as `before` their `saved` value, and returns all the form's values. */
export function followSaved<Values extends object>(form: Form<Values>, before: Values, saved: Values): Values {
    const followed = changedFields({...saved, ...changedFields(form.values, before)}, form.values);
    const values = {...form.values, ...followed};
    if (Object.keys(followed).length > 0) {
        void form.setValues(values);
    }
    return values;
}

/** Keeps the fields that the user has not changed in step with `saved`. */
export function useFollowSaved<Values extends object>(form: Form<Values>, saved: Values): void {
    const before = useRef(saved);
    const savedHash = hashKey([saved]);
    useEffect(() => {
        followSaved(form, before.current, saved);
        before.current = saved;
        // eslint-disable-next-line react-hooks/exhaustive-deps -- `saved` counts by its content
    }, [savedHash]);
}
