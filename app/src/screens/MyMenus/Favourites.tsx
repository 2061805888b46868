import {formatAddress} from '@dailymenu/core/texts/address';
import type {ReactNode} from 'react';
import {PagedList} from '../../components/PagedList';
import {ShortlistBar} from '../../components/sharing/ShortlistBar';
import {StaleBanner} from '../../components/StaleBanner';
import {useFavourites} from '../../queries/myMenus';
import {SavedListContext} from '../../queries/saved';
import {useLanguage} from '../../services/language';
import {ClosedFavourites} from './ClosedFavourites';
import {FavouriteRow} from './FavouriteRow';
import {NothingSaved} from './NothingSaved';

export default function Favourites(): ReactNode {
    const language = useLanguage();
    const {query, open, closed} = useFavourites();
    return (
        <SavedListContext value="favourites">
            <PagedList
                query={query}
                items={open}
                keyExtractor={({restaurant}) => restaurant.id}
                renderItem={({item: {restaurant}}) => (
                    <FavouriteRow restaurant={restaurant} subtitle={formatAddress(restaurant.address, language)} />
                )}
                maintainVisibleContentPosition={{disabled: true}}
                ListFooterComponent={<ClosedFavourites restaurants={closed} />}
                empty={closed.length === 0 && <NothingSaved kind="noFavourite" />}
            />
            <StaleBanner query={query} />
            <ShortlistBar />
        </SavedListContext>
    );
}
