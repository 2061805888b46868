import type {Search} from '@dailymenu/core/api/nearby';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {idOf} from '../../queries/answers';
import {useDiscovered} from '../../queries/discovered';
import {SuggestionRow} from './SuggestionRow';

export function DiscoveredList({search, header}: {search: Search; header: ReactElement}): ReactNode {
    const {t} = useTranslation();
    const {query, cards} = useDiscovered(search);
    return (
        <PagedList
            testID="discovered"
            query={query}
            items={cards}
            keyExtractor={idOf}
            renderItem={({item}) => <SuggestionRow suggestion={item} search={{...search, filters: {}}} />}
            ListHeaderComponent={header}
            empty={
                <EmptyState
                    icon="compass"
                    title={t('discovery.empty.noneDiscovered')}
                    message={t('discovery.empty.howToDiscover')}
                />
            }
        />
    );
}
