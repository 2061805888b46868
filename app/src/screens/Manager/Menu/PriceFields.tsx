import {FORMULA_KINDS} from '@dailymenu/core/vocabulary';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {TextField} from '../../../components/forms/TextField';
import {useFormField} from '../../../components/forms/useFormField';

/** `hint` and `ref` are those of the first. */
export function PriceFields({hint, ref}: {hint?: string; ref: Ref<TextInput>}): ReactNode {
    const {t} = useTranslation();
    const hasFormula = useFormField<string>('formulaPrice').value.trim() !== '';
    return (
        <>
            <TextField ref={ref} name="price" label={t('manager.menu.price')} hint={hint} inputMode="decimal" />
            <TextField
                name="formulaPrice"
                label={t('manager.menu.formulaPrice')}
                hint={t('manager.menu.formulaHint')}
                inputMode="decimal"
            />
            {hasFormula && (
                <ChoiceField
                    name="formulaKind"
                    label={t('manager.menu.formulaKind')}
                    choices={FORMULA_KINDS.map(value => ({value, label: t(`vocabulary.formulaKind.${value}`)}))}
                />
            )}
            <TextField name="mainPrice" label={t('manager.menu.mainPrice')} inputMode="decimal" />
        </>
    );
}
