import {capitalised} from '@dailymenu/core/format';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Input} from '../../components/forms/Input';
import {PagedList} from '../../components/PagedList';
import {SectionHeader} from '../../components/SectionHeader';
import {StaleBanner} from '../../components/StaleBanner';
import {useFormat} from '../../components/useFormat';
import {loadScreen} from '../../navigation/loadScreen';
import {useTopBar} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useMyRestaurants} from '../../queries/manager';
import {useToday} from '../../services/clock';
import {GUTTER} from '../../styles/theme';
import {RequestsRow} from './ManagerRow';
import {RestaurantRow} from './RestaurantRow';

/** With more restaurants than this, searching beats scrolling. */
const FEW = 5;
const TYPING_PAUSE_MS = 200;

export default function Dashboard(): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const today = useToday();
    const [typed, setTyped] = useState('');
    const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    const query = useMyRestaurants(text);
    const {total = 0, date} = query.data?.pages[0] ?? {};
    const searchable = total > FEW || typed !== '' || text !== '' || query.isPlaceholderData;

    const create = (): void => navigation.push('Manager/NewRestaurant');
    useTopBar({buttons: [{label: t('manager.dashboard.add'), onPress: create}]});
    useEffect(() => {
        // Fetched ahead, so that the browser can open them offline.
        const editors = ['Manager/Menu', 'Manager/Restaurant', 'Manager/NewRestaurant'] as const;
        void Promise.allSettled(editors.map(loadScreen));
    }, []);

    const empty = searchable ? (
        <EmptyState icon="magnifying-glass" title={t('manager.dashboard.noMatch')} />
    ) : (
        <EmptyState
            icon="store"
            title={t('manager.dashboard.emptyTitle')}
            message={t('manager.dashboard.emptyMessage')}>
            <Button icon="plus" label={t('manager.dashboard.create')} onPress={create} />
        </EmptyState>
    );
    const heading = [format.date(today), searchable && t('manager.dashboard.count', {count: total})];
    const header = total > 0 && (
        <>
            <RequestsRow />
            <SectionHeader title={capitalised(heading.filter(Boolean).join(' · '))} />
        </>
    );

    return (
        <>
            {searchable && (
                <View style={styles.search}>
                    <Input
                        label={t('manager.dashboard.search')}
                        placeholder={t('manager.dashboard.search')}
                        value={typed}
                        onChangeText={setTyped}
                        autoCorrect={false}
                        enterKeyHint="search"
                        clearButtonMode="while-editing"
                        maxLength={MAX_LENGTH.restaurantName}
                    />
                </View>
            )}
            <PagedList
                key={text}
                query={query}
                keyExtractor={({restaurant}) => restaurant.id}
                renderItem={({item}) => (
                    <RestaurantRow restaurant={item.restaurant} menu={date === today ? item.menu : undefined} />
                )}
                ListHeaderComponent={header || null}
                empty={empty}
            />
            <StaleBanner query={query} />
        </>
    );
}

const styles = StyleSheet.create({search: {paddingHorizontal: GUTTER, paddingVertical: 8}});
