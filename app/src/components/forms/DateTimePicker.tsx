import SystemPicker from '@react-native-community/datetimepicker';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useToday} from '../../services/clock';
import {useLanguage} from '../../services/language';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useFormat} from '../useFormat';
import {useInputStyles} from './Input';

export interface DateTimePickerProps {
    mode: 'date' | 'time';
    label: string;
    /** YYYY-MM-DD or HH:MM; empty when unset. */
    value: string;
    onChange: (value: string) => void;
    invalid?: boolean;
}

// The picker runs in UTC, so that the phone's time zone cannot shift the hour.
const MODES = {
    date: {toInstant: (date: string) => new Date(`${date}T12:00:00Z`), fromIso: (iso: string) => iso.slice(0, 10)},
    time: {
        toInstant: (time: string) => new Date(`2000-01-01T${time}:00Z`),
        fromIso: (iso: string) => iso.slice(11, 16),
    },
};

/** Android shows a dialog; iOS unfolds the picker under the field until the field is tapped again. */
const isInline = (): boolean => Platform.OS === 'ios';

/** A date is today's or later. */
export function DateTimePicker({mode, label, value, onChange, invalid}: DateTimePickerProps): ReactNode {
    const {t} = useTranslation();
    const styles = useInputStyles();
    const language = useLanguage();
    const [open, setOpen] = useState(false);
    const format = useFormat();
    const today = useToday();
    const {toInstant} = MODES[mode];
    const shown = value ? (mode === 'date' ? format.date(value) : value) : t('common.choose');

    // Android puts its dialog back to `value` whenever it is given new handlers, so these never change.
    const latestOnChange = useRef(onChange);
    latestOnChange.current = onChange;
    const close = useCallback(() => setOpen(false), []);
    const pick = useCallback(
        (_event: unknown, picked: Date) => {
            setOpen(isInline());
            latestOnChange.current(MODES[mode].fromIso(picked.toISOString()));
        },
        [mode],
    );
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
                <SystemPicker
                    testID="picker"
                    mode={mode}
                    display={isInline() ? (mode === 'date' ? 'inline' : 'spinner') : 'default'}
                    locale={language}
                    timeZoneName="UTC"
                    is24Hour
                    value={toInstant(value || (mode === 'date' ? today : '12:00'))}
                    minimumDate={mode === 'date' ? new Date(today) : undefined}
                    onDismiss={close}
                    onValueChange={pick}
                />
            )}
        </>
    );
}
