import {tastesSchema} from '@dailymenu/core/api/discovery';
import {CUISINES} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormScreen} from '../../components/forms/FormScreen';
import {useForm} from '../../components/forms/useForm';
import {QueryState} from '../../components/QueryState';
import {useNavigation} from '../../navigation/useNavigation';
import {saveTastes, useTastes, type Tastes as Saved} from '../../queries/discoveryTastes';

function TastesForm({saved}: {saved: Saved}): ReactNode {
    const {t} = useTranslation();
    const {back} = useNavigation();
    const form = useForm({
        schema: tastesSchema,
        initialValues: saved,
        onSubmit: tastes => saveTastes(tastes).then(back),
    });
    return (
        <FormScreen form={form} submitLabel={t('common.save')}>
            <ChoiceField
                multiple
                name="cuisines"
                label={t('discovery.tastes.question')}
                hint={t('discovery.tastes.hint')}
                choices={CUISINES.map(value => ({value, label: t(`vocabulary.cuisine.${value}`)}))}
            />
        </FormScreen>
    );
}

export default function Tastes(): ReactNode {
    return <QueryState query={useTastes()}>{saved => <TastesForm saved={saved} />}</QueryState>;
}
