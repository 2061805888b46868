import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useToday} from '../../services/clock';
import {useLanguage} from '../../services/language';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useFormat} from '../useFormat';
import {useInputStyles} from './Input';

export interface PickerProps {
    mode: 'date' | 'time';
    label: string;
    /** YYYY-MM-DD or HH:MM; empty when unset. */
    value: string;
    onChange: (value: string) => void;
    /** The first and last day on offer. */
    min?: string;
    max?: string;
    invalid?: boolean;
}

// The picker runs in UTC, so that the phone's time zone cannot shift a day or an hour.
const instant = (date: string, time = '12:00'): Date => new Date(`${date}T${time}:00Z`);

export function Picker({mode, label, value, onChange, min, max, invalid}: PickerProps): ReactNode {
    const {t} = useTranslation();
    const styles = useInputStyles();
    const format = useFormat();
    const language = useLanguage();
    const today = useToday();
    const [open, setOpen] = useState(false);
    const isDate = mode === 'date';
    const shown = value && isDate ? format.date(value) : value || t('common.choose');
    // Android shows a dialog; iOS unfolds the picker under the field until the field is tapped again.
    const isInline = Platform.OS === 'ios';
    return (
        <>
            <Touchable
                feedback="dim"
                aria-label={label}
                aria-valuetext={shown}
                aria-expanded={open}
                onPress={() => setOpen(!open)}
                style={[styles.box, {justifyContent: 'center'}, invalid && styles.invalid]}>
                <Text color={value ? 'text' : 'muted'}>{shown}</Text>
            </Touchable>
            {open && (
                <DateTimePicker
                    testID="picker"
                    mode={mode}
                    display={isInline ? 'spinner' : 'default'}
                    locale={language}
                    timeZoneName="UTC"
                    is24Hour
                    value={isDate ? instant(value || today) : instant(today, value || undefined)}
                    minimumDate={min ? instant(min, '00:00') : undefined}
                    maximumDate={max ? instant(max, '23:59') : undefined}
                    onDismiss={() => setOpen(false)}
                    onValueChange={(_event, picked) => {
                        setOpen(isInline);
                        onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
                    }}
                />
            )}
        </>
    );
}
