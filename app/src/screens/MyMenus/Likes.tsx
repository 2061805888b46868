import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuCard} from '../../components/menus/MenuCard';
import {PagedList} from '../../components/PagedList';
import {SectionHeader} from '../../components/SectionHeader';
import {StaleBanner} from '../../components/StaleBanner';
import {useFormat} from '../../components/useFormat';
import {useNavigation} from '../../navigation/useNavigation';
import {useLikedMenus} from '../../queries/myMenus';
import {SavedListContext} from '../../queries/saved';
import {NothingSaved} from './NothingSaved';

export default function Likes(): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const {query, items} = useLikedMenus();
    const open = useCallback((id: string) => navigation.push('Restaurant/Detail', {id}), [navigation]);
    return (
        <SavedListContext value="likes">
            <PagedList
                query={query}
                items={items}
                keyExtractor={({menu}) => menu.id}
                renderItem={({item}) => (
                    <>
                        <SectionHeader title={t('detail.menuOf', {date: format.date(item.menu.date)})} />
                        <MenuCard item={item} onOpen={open} />
                    </>
                )}
                maintainVisibleContentPosition={{disabled: true}}
                empty={<NothingSaved kind="noLike" />}
            />
            <StaleBanner query={query} />
        </SavedListContext>
    );
}
