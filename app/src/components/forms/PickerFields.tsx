import type {ReactNode} from 'react';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Picker, type PickerProps} from './Picker';
import {useFormField} from './useFormField';

function PickerField({name, hint, ...picker}: FieldProps & Pick<PickerProps, 'mode' | 'min' | 'max'>): ReactNode {
    const {value, setValue, error} = useFormField<string | null>(name);
    return (
        <FieldFrame label={picker.label} hint={hint} error={error}>
            <Picker {...picker} value={value ?? ''} onChange={setValue} invalid={Boolean(error)} />
        </FieldFrame>
    );
}

/** Holds YYYY-MM-DD. */
export function DateField(props: FieldProps & Pick<PickerProps, 'min' | 'max'>): ReactNode {
    return <PickerField mode="date" {...props} />;
}

/** Holds HH:MM. */
export function TimeField(props: FieldProps): ReactNode {
    return <PickerField mode="time" {...props} />;
}
