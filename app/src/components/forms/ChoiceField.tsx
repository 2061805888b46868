import type {ReactNode} from 'react';
import {Chip, ChipGroup} from '../Chip';
import type {IconName} from '../Icon';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {toggled} from './toggled';
import {useFormField} from './useFormField';

type Value = string | number;

interface Props extends FieldProps {
    choices: {value: Value; label: string; icon?: IconName}[];
    /** The form then holds an array. */
    multiple?: boolean;
}

export function ChoiceField({name, choices, multiple, ...frame}: Props): ReactNode {
    const {value, setValue, error} = useFormField<Value | Value[]>(name);
    const chosen = [value].flat();
    return (
        <FieldFrame {...frame} error={error}>
            <ChipGroup label={frame.label} single={!multiple}>
                {choices.map(({value: one, ...chip}) => (
                    <Chip
                        key={one}
                        {...chip}
                        role={multiple ? 'checkbox' : 'radio'}
                        selected={chosen.includes(one)}
                        onPress={() => setValue(multiple ? toggled(chosen, one) : one)}
                    />
                ))}
            </ChipGroup>
        </FieldFrame>
    );
}
