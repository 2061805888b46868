import {useCallback, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuCard} from '../../components/menus/MenuCard';
import {PagedList} from '../../components/PagedList';
import {Row} from '../../components/Row';
import {SampleBanner} from '../../components/SampleBanner';
import {SectionHeader} from '../../components/SectionHeader';
import {ShortlistBar} from '../../components/sharing/ShortlistBar';
import {StaleBanner} from '../../components/StaleBanner';
import {useNavigation} from '../../navigation/useNavigation';
import {useFavourites} from '../../queries/myMenus';
import {SavedListContext} from '../../queries/saved';
import {useWhyNoMenu} from '../Restaurant/useWhyNoMenu';
import {UpcomingInvitations} from '../Sharing/UpcomingInvitations';
import {ClosedFavourites} from './ClosedFavourites';
import {FavouriteRow} from './FavouriteRow';
import {NothingSaved} from './NothingSaved';

function Header(): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <SampleBanner />
            <Row icon="calendar-check" title={t('bookings.title')} onPress={() => navigation.push('Bookings/Mine')} />
            <Row icon="star" title={t('myMenus.favourites')} onPress={() => navigation.push('MyMenus/Favourites')} />
            <Row icon="heart" title={t('myMenus.likes')} onPress={() => navigation.push('MyMenus/Likes')} />
            <UpcomingInvitations />
            <SectionHeader title={t('myMenus.today')} />
        </>
    );
}

export default function Home(): ReactNode {
    const whyNoMenu = useWhyNoMenu();
    const navigation = useNavigation();
    const {query, open: favourites, closed} = useFavourites();
    const open = useCallback((id: string) => navigation.push('Restaurant/Detail', {id}), [navigation]);
    const postedFirst = useMemo(
        () => favourites && [...favourites.filter(({menu}) => menu), ...favourites.filter(({menu}) => !menu)],
        [favourites],
    );
    return (
        <SavedListContext value="favourites">
            <PagedList
                query={query}
                items={postedFirst}
                keyExtractor={({restaurant}) => restaurant.id}
                getItemType={({menu}) => (menu ? 'card' : 'row')}
                renderItem={({item: {restaurant, menu}}) =>
                    menu ? (
                        <MenuCard item={{restaurant, menu}} onOpen={open} />
                    ) : (
                        <FavouriteRow restaurant={restaurant} subtitle={whyNoMenu(restaurant, menu === null)} />
                    )
                }
                maintainVisibleContentPosition={{disabled: true}}
                ListHeaderComponent={Header}
                ListFooterComponent={<ClosedFavourites restaurants={closed} />}
                empty={closed.length === 0 && <NothingSaved kind="noFavourite" />}
            />
            <StaleBanner query={query} />
            <ShortlistBar />
        </SavedListContext>
    );
}
