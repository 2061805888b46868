import type {ReactNode} from 'react';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Input, type InputProps} from './Input';
import {useFormField} from './useFormField';

interface Props extends FieldProps, InputProps {
    /** Whether the keyboard's return key sends the form. */
    submits?: boolean;
}

export function TextField({name, label, hint, submits, onChangeText, ...props}: Props): ReactNode {
    const {value, setValue, error, submit} = useFormField<string>(name);
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <Input
                label={label}
                invalid={Boolean(error)}
                value={value}
                onChangeText={text => {
                    setValue(text);
                    onChangeText?.(text);
                }}
                {...(submits && {enterKeyHint: 'go', onSubmitEditing: submit})}
                {...props}
            />
        </FieldFrame>
    );
}
