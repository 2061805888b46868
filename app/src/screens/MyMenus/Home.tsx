import {useCallback, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuCard} from '../../components/menus/MenuCard';
import {PagedList} from '../../components/PagedList';
import {Row} from '../../components/Row';
import {SampleBanner} from '../../components/SampleBanner';
import {SectionHeader} from '../../components/SectionHeader';
import {StaleBanner} from '../../components/StaleBanner';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useFavourites} from '../../queries/myMenus';
import {SavedListContext} from '../../queries/saved';
import {useToday} from '../../services/clock';
import {whyNoMenu} from '../Restaurant/whyNoMenu';
import {UpcomingInvitations} from '../Sharing/UpcomingInvitations';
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
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const query = useFavourites(useScreenVisible());
    const open = useCallback((id: string) => navigation.push('Restaurant/Detail', {id}), [navigation]);
    const pages = query.data?.pages;
    const isToday = pages?.[0]?.date === today;
    const postedFirst = useMemo(
        () => pages?.flatMap(({items}) => [...items.filter(({menu}) => menu), ...items.filter(({menu}) => !menu)]),
        [pages],
    );
    return (
        <SavedListContext value="favourites">
            <PagedList
                query={query}
                items={postedFirst}
                extraData={isToday}
                keyExtractor={({restaurant}) => restaurant.id}
                getItemType={({menu}) => (menu && isToday ? 'card' : 'row')}
                renderItem={({item: {restaurant, menu}}) =>
                    menu && isToday ? (
                        <MenuCard item={{restaurant, menu}} onOpen={open} />
                    ) : (
                        <FavouriteRow restaurant={restaurant} subtitle={t(whyNoMenu(restaurant, isToday))} />
                    )
                }
                maintainVisibleContentPosition={{disabled: true}}
                ListHeaderComponent={Header}
                empty={<NothingSaved kind="noFavourite" />}
            />
            <StaleBanner query={query} />
        </SavedListContext>
    );
}
