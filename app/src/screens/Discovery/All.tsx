import type {Search} from '@dailymenu/core/api/nearby';
import {hashKey} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {PagedList} from '../../components/PagedList';
import {QueryState} from '../../components/QueryState';
import {idOf} from '../../queries/answers';
import {reorderSuggestions, useSuggestions, type Suggestion} from '../../queries/discovery';
import {useSearch} from '../../queries/search';
import {LocationPrompt} from '../Location/LocationPrompt';
import {FilterBar} from '../Nearby/FilterBar';
import {Progress} from './Progress';
import {SuggestionRow} from './SuggestionRow';
import {useEmptyNotice} from './useEmptyNotice';

const renderRow = ({item}: {item: Suggestion}): ReactElement => <SuggestionRow suggestion={item} />;

function SuggestionList({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const {query, cards, totals} = useSuggestions(search);
    const {icon, title, action} = useEmptyNotice(search, totals);
    const empty = (
        <EmptyState icon={icon} title={title} message={action ? undefined : t('discovery.empty.later')}>
            {action && <Button variant="secondary" {...action} />}
        </EmptyState>
    );
    return (
        <>
            <FilterBar />
            <PagedList
                key={hashKey([search.radiusKm, search.filters])}
                testID="suggestions"
                query={query}
                items={cards ?? []}
                keyExtractor={idOf}
                onRefreshed={reorderSuggestions}
                renderItem={renderRow}
                ListHeaderComponent={
                    totals?.progress.places ? <Progress {...totals.progress} radiusKm={search.radiusKm} /> : null
                }
                empty={<QueryState query={{...query, data: cards}}>{() => empty}</QueryState>}
            />
            <OfflineBanner />
        </>
    );
}

export default function All(): ReactNode {
    const search = useSearch();
    return search ? <SuggestionList search={search} /> : <LocationPrompt />;
}
