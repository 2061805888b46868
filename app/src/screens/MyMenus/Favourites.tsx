import {formatAddress} from '@dailymenu/core/texts/address';
import type {ReactNode} from 'react';
import {PagedList} from '../../components/PagedList';
import {StaleBanner} from '../../components/StaleBanner';
import {useScreenVisible} from '../../navigation/screenContext';
import {useFavourites} from '../../queries/myMenus';
import {SavedListContext} from '../../queries/saved';
import {useLanguage} from '../../services/language';
import {FavouriteRow} from './FavouriteRow';
import {NothingSaved} from './NothingSaved';

export default function Favourites(): ReactNode {
    const language = useLanguage();
    const query = useFavourites(useScreenVisible());
    return (
        <SavedListContext value="favourites">
            <PagedList
                query={query}
                keyExtractor={({restaurant}) => restaurant.id}
                renderItem={({item: {restaurant}}) => (
                    <FavouriteRow restaurant={restaurant} subtitle={formatAddress(restaurant.address, language)} />
                )}
                maintainVisibleContentPosition={{disabled: true}}
                empty={<NothingSaved kind="noFavourite" />}
            />
            <StaleBanner query={query} />
        </SavedListContext>
    );
}
