import type {ReactNode} from 'react';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {TimePicker} from './TimePicker';
import {useFormField} from './useFormField';

/** Holds HH:MM. */
export function TimeField({name, label, hint}: FieldProps): ReactNode {
    const {value, setValue, error} = useFormField<string | null>(name);
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <TimePicker label={label} value={value ?? ''} onChange={setValue} invalid={Boolean(error)} />
        </FieldFrame>
    );
}
