import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useLanguage} from '../../services/language';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useInputStyles} from './Input';

export interface TimePickerProps {
    label: string;
    /** HH:MM; empty when unset. */
    value: string;
    onChange: (value: string) => void;
    invalid?: boolean;
}

// The picker runs in UTC, so that the phone's time zone cannot shift the hour.
const instant = (time: string): Date => new Date(`2000-01-01T${time}:00Z`);

/** Android shows a dialog; iOS unfolds the picker under the field until the field is tapped again. */
const isInline = (): boolean => Platform.OS === 'ios';

export function TimePicker({label, value, onChange, invalid}: TimePickerProps): ReactNode {
    const {t} = useTranslation();
    const styles = useInputStyles();
    const language = useLanguage();
    const [open, setOpen] = useState(false);
    const shown = value || t('common.choose');

    // Android puts its dialog back to `value` whenever it is given new handlers, so these never change.
    const latestOnChange = useRef(onChange);
    latestOnChange.current = onChange;
    const close = useCallback(() => setOpen(false), []);
    const pick = useCallback((_event: unknown, picked: Date) => {
        setOpen(isInline());
        latestOnChange.current(picked.toISOString().slice(11, 16));
    }, []);
    return (
        <>
            <Touchable
                feedback="dim"
                aria-label={label}
                accessibilityValue={{text: shown}}
                aria-expanded={open}
                onPress={() => setOpen(!open)}
                style={[styles.box, {justifyContent: 'center'}, invalid && styles.invalid]}>
                <Text color={value ? 'text' : 'muted'}>{shown}</Text>
            </Touchable>
            {open && (
                <DateTimePicker
                    testID="picker"
                    mode="time"
                    display={isInline() ? 'spinner' : 'default'}
                    locale={language}
                    timeZoneName="UTC"
                    is24Hour
                    value={instant(value || '12:00')}
                    onDismiss={close}
                    onValueChange={pick}
                />
            )}
        </>
    );
}
