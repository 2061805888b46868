import type {Search} from '@dailymenu/core/api/nearby';
import {hashKey} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ShortlistBar} from '../../components/sharing/ShortlistBar';
import {useSuggestions} from '../../queries/discovery';
import {useSearch} from '../../queries/search';
import {LocationPrompt} from '../Location/LocationPrompt';
import {FilterBar} from '../Nearby/FilterBar';
import {DiscoveredList} from './DiscoveredList';
import {ListTabs, type ListName} from './ListTabs';
import {Progress} from './Progress';
import {SuggestionList} from './SuggestionList';

function Lists({search}: {search: Search}): ReactNode {
    const [list, setList] = useState<ListName>('fresh');
    const suggestions = useSuggestions(search);
    const {totals, cards} = suggestions;
    // "0 of 2,012" helps nobody where no place has anything to show.
    const showsProgress = totals && (totals.progress.discovered > 0 || cards?.[0]?.menu);
    const header = <>{showsProgress && <Progress {...totals.progress} radiusKm={search.radiusKm} />}</>;
    return (
        <>
            <ListTabs selected={list} onSelect={setList} />
            {list === 'fresh' ? (
                <>
                    <FilterBar />
                    <SuggestionList
                        key={hashKey([search.radiusKm, search.filters, search.date])}
                        search={search}
                        suggestions={suggestions}
                        header={header}
                    />
                </>
            ) : (
                <DiscoveredList search={search} header={header} />
            )}
            <OfflineBanner />
            <ShortlistBar />
        </>
    );
}

export default function All(): ReactNode {
    const search = useSearch();
    return search ? <Lists search={search} /> : <LocationPrompt />;
}
