import {capitalised} from '@dailymenu/core/format';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../IconButton';
import {useFormat} from '../useFormat';
import {DateTimePicker} from './DateTimePicker';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {useFormField} from './useFormField';

/** Holds YYYY-MM-DD, or null. The date is also said in words, since a browser may put the month first. */
export function DateField({name, label, hint}: FieldProps): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const {value, setValue, error} = useFormField<string | null>(name);
    return (
        <FieldFrame label={label} hint={value ? capitalised(format.date(value)) : hint} error={error}>
            <View style={styles.line}>
                <View style={styles.picker}>
                    <DateTimePicker
                        mode="date"
                        label={label}
                        value={value ?? ''}
                        onChange={date => setValue(date || null)}
                        invalid={Boolean(error)}
                    />
                </View>
                {value && (
                    <IconButton
                        icon="xmark"
                        size={16}
                        color="muted"
                        label={t('manager.draft.clear', {label})}
                        onPress={() => setValue(null)}
                    />
                )}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({line: {flexDirection: 'row', alignItems: 'flex-start', gap: 4}, picker: {flex: 1}});
