import type {Search} from '@dailymenu/core/api/nearby';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Chip, ChipGroup} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Input} from '../../components/forms/Input';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {idOf} from '../../queries/answers';
import type {Card} from '../../queries/latestCards';
import {usePlacesToPick, type PlaceSource} from '../../queries/lunchPlaces';
import {useCriteria} from '../../queries/search';
import {useCentre} from '../../services/centre';
import {ifOnline} from '../../services/ifOnline';
import {GUTTER, makeStyles, useColors} from '../../styles/theme';
import {LocationPrompt} from '../Location/LocationPrompt';
import {PlaceSummary} from './PlaceSummary';

const SOURCES = {nearby: 'common.tabs.nearby', discovery: 'discovery.title', favourites: 'myMenus.favourites'} as const;
const TYPING_MS = 250;

interface Props {
    date: string;
    /** Where to look; the user's own centre by default. */
    around?: Pick<Search, 'lat' | 'lon'> | null;
    /** The ids of the places that the lunch has already. */
    taken: string[];
    /** The other options of the vote, which come first. */
    fromVote?: Card[];
    /** The pick that is being sent. Meanwhile, no other is taken. */
    pendingId?: string;
    onPick: (restaurant: Restaurant) => void;
}

function Places({
    cards,
    date,
    pendingId,
    onPick,
}: {cards: Card[]} & Pick<Props, 'date' | 'pendingId' | 'onPick'>): ReactNode {
    const colors = useColors();
    const styles = useStyles();
    return cards.map(({restaurant, menu}) => (
        <Touchable
            key={restaurant.id}
            disabled={Boolean(pendingId)}
            aria-busy={restaurant.id === pendingId}
            onPress={ifOnline(() => onPick(restaurant))}
            style={styles.place}>
            <PlaceSummary restaurant={restaurant} menu={menu} date={date} />
            {restaurant.id === pendingId && <ActivityIndicator aria-hidden color={colors.primary} />}
        </Touchable>
    ));
}

function Lists({
    lat,
    lon,
    date,
    taken,
    fromVote = [],
    pendingId,
    onPick,
}: Props & Pick<Search, 'lat' | 'lon'>): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {radiusKm} = useCriteria();
    const [chosen, setChosen] = useState<PlaceSource>('nearby');
    const [typed, setTyped] = useState('');
    const [settled] = useDebounce(typed.trim(), TYPING_MS);
    const text = typed && settled;
    const source = text ? 'nearby' : chosen;
    const query = usePlacesToPick(source, {lat, lon, radiusKm, filters: text ? {text} : {}}, date);
    const first = text ? [] : fromVote;
    const isOffered = ({restaurant, menu}: Card): boolean =>
        ![...taken, ...first.map(idOf)].includes(restaurant.id) && servesLunchOn(restaurant, date, Boolean(menu));
    return (
        <Screen>
            <View style={styles.search}>
                <Input
                    label={t('vote.places.search')}
                    placeholder={t('vote.places.search')}
                    value={typed}
                    onChangeText={setTyped}
                    maxLength={MAX_LENGTH.wish}
                    enterKeyHint="search"
                />
            </View>
            {first.length > 0 && <SectionHeader title={t('vote.places.fromVote')} />}
            <Places cards={first} date={date} pendingId={pendingId} onPick={onPick} />
            {!text && (
                <View style={styles.sources}>
                    <ChipGroup single label={t('vote.places.source')}>
                        {(Object.keys(SOURCES) as PlaceSource[]).map(each => (
                            <Chip
                                key={each}
                                role="radio"
                                label={t(SOURCES[each])}
                                selected={each === source}
                                onPress={() => setChosen(each)}
                            />
                        ))}
                    </ChipGroup>
                </View>
            )}
            <QueryState query={query}>
                {cards =>
                    cards.some(isOffered) ? (
                        <Places cards={cards.filter(isOffered)} date={date} pendingId={pendingId} onPick={onPick} />
                    ) : (
                        <EmptyState
                            icon="utensils"
                            title={t('vote.places.none')}
                            message={t('vote.places.noneAdvice')}
                        />
                    )
                }
            </QueryState>
        </Screen>
    );
}

/**
 * A whole screen to pick one place that serves lunch on `date`. It closes once the pick is among those `taken`, which
 * holds for a pick whose answer was lost too.
 */
export function PlacePicker({busy, onPick, ...props}: Omit<Props, 'pendingId'> & {busy?: boolean}): ReactNode {
    const navigation = useNavigation();
    const [pickedId, setPickedId] = useState<string>();
    const isDone = useScreenVisible() && props.taken.some(id => id === pickedId);
    useEffect(() => {
        if (isDone) {
            navigation.back();
        }
    }, [isDone, navigation]);

    function pick(restaurant: Restaurant): void {
        setPickedId(restaurant.id);
        onPick(restaurant);
    }

    const own = useCentre();
    const centre = props.around ?? own;
    return centre ? (
        <Lists {...props} lat={centre.lat} lon={centre.lon} pendingId={busy ? pickedId : undefined} onPick={pick} />
    ) : (
        <LocationPrompt />
    );
}

const useStyles = makeStyles(({colors}) => ({
    search: {paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8},
    sources: {paddingHorizontal: GUTTER, paddingVertical: 4},
    place: {
        flexDirection: 'row',
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
}));
