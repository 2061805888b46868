import {MAX_PRICE_EUROS} from '@dailymenu/core/limits';
import {parseEuros} from '@dailymenu/core/money';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Input} from '../../components/forms/Input';
import {Text} from '../../components/Text';

function budgetOf(typed: string): number | null {
    const euros = parseEuros(typed);
    return euros !== null && euros <= MAX_PRICE_EUROS ? euros : null;
}

interface Props {
    text: string;
    onChange: (text: string, euros: number | null) => void;
}

/** Any amount, for a budget that no chip offers. */
export function BudgetField({text, onChange}: Props): ReactNode {
    const {t} = useTranslation();
    const invalid = text.trim() !== '' && budgetOf(text) === null;
    return (
        <View style={styles.field}>
            <View style={styles.line}>
                <Text variant="subtitle" color="muted" style={styles.label}>
                    {t('filters.exactPrice')}
                </Text>
                <Input
                    label={t('filters.exactPrice')}
                    inputMode="decimal"
                    maxLength={10}
                    invalid={invalid}
                    value={text}
                    onChangeText={typed => onChange(typed, budgetOf(typed))}
                    style={styles.input}
                />
            </View>
            {invalid && (
                <Text role="alert" variant="subtitle" color="error">
                    {t('validation.price')}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 4, paddingVertical: 4},
    line: {flexDirection: 'row', alignItems: 'center', gap: 12},
    label: {flex: 1},
    input: {width: 112, minHeight: 44, textAlign: 'right'},
});
