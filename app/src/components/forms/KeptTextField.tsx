import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../Banner';
import type {FieldProps} from './FieldFrame';
import type {InputProps} from './Input';
import {TextField} from './TextField';
import type {UnsentText} from './unsentText';
import {useFormField} from './useFormField';

interface Props extends FieldProps, InputProps {
    unsent: UnsentText;
}

/**
 * A long text that is kept as it is typed, and named as unsent when it comes back. A form that changes a saved text
 * starts from that one, and the unsent one is offered.
 */
export function KeptTextField({unsent, ...field}: Props): ReactNode {
    const {t} = useTranslation();
    const {value, setValue} = useFormField<string>(field.name);
    const [earlier, setEarlier] = useState(() => unsent.read()?.trim());

    function keep(text: string): void {
        setEarlier(undefined);
        setValue(text);
        unsent.keep(text);
    }

    const isShown = earlier === value.trim();
    return (
        <View style={styles.field}>
            {earlier ? (
                <Banner
                    tone="info"
                    message={isShown ? t('manager.draft.restored') : t('manager.draft.offered', {text: earlier})}
                    action={{
                        label: t(isShown ? 'manager.draft.discard' : 'manager.draft.use'),
                        onPress: () => keep(isShown ? '' : earlier),
                    }}
                />
            ) : null}
            <TextField multiline {...field} onChangeText={keep} />
        </View>
    );
}

const styles = StyleSheet.create({field: {gap: 8}});
