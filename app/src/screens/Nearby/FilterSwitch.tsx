import type {Filters, Search} from '@dailymenu/core/api/nearby';
import type {SwitchName} from '@dailymenu/core/filters';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components/SwitchRow';
import {useSearchCounts} from '../../queries/searchCounts';

interface Props {
    name: SwitchName;
    filters: Filters;
    search: Search | null;
    onChange: (changes: Filters) => void;
}

/** A switch that changes what a group of filters means, with the menus that it gives when on. */
export function FilterSwitch({name, filters, search, onChange}: Props): ReactNode {
    const {t} = useTranslation();
    const {counts, current} = useSearchCounts(search && {...search, filters: {...filters, [name]: true}});
    const hint = t(`filters.${name}Hint`);
    return (
        <SwitchRow
            title={t(`filters.${name}`)}
            subtitle={current && counts ? t('filters.gives', {label: hint, count: counts.total}) : hint}
            value={filters[name] ?? false}
            onChange={isOn => onChange({[name]: isOn})}
        />
    );
}
