import type {Search} from '@dailymenu/core/api/nearby';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {QueryState} from '../../components/QueryState';
import {SectionHeader} from '../../components/SectionHeader';
import {idOf} from '../../queries/answers';
import {reorderSuggestions, type Suggestions} from '../../queries/discovery';
import {SuggestionRow} from './SuggestionRow';
import {useEmptyNotice} from './useEmptyNotice';
import {useRecordShown} from './useRecordShown';

const MOSTLY_IN_VIEW = {itemVisiblePercentThreshold: 75};

interface Props {
    search: Search;
    suggestions: Suggestions;
    header: ReactElement;
}

export function SuggestionList({search, suggestions: {query, cards, totals, answered}, header}: Props): ReactNode {
    const {t} = useTranslation();
    const [inView, setInView] = useState<number[]>([]);
    useRecordShown(
        search,
        inView.map(index => cards?.[index]?.menu?.restaurantId),
    );
    const firstWithoutMenu = cards?.find(card => !card.menu);
    const {icon, title, action} = useEmptyNotice(search, totals);
    const empty = (
        <EmptyState icon={icon} title={title} message={action ? undefined : t('discovery.empty.later')}>
            {action && <Button variant="secondary" {...action} />}
        </EmptyState>
    );
    return (
        <PagedList
            testID="suggestions"
            query={query}
            items={cards ?? []}
            keyExtractor={idOf}
            onRefreshed={reorderSuggestions}
            renderItem={({item}) => (
                <>
                    {item === firstWithoutMenu && <SectionHeader title={t('discovery.withoutMenu')} />}
                    <SuggestionRow suggestion={item} search={answered} />
                </>
            )}
            viewabilityConfig={MOSTLY_IN_VIEW}
            onViewableItemsChanged={({viewableItems}) => setInView(viewableItems.flatMap(({index}) => index ?? []))}
            ListHeaderComponent={header}
            empty={<QueryState query={{...query, data: cards}}>{() => empty}</QueryState>}
        />
    );
}
