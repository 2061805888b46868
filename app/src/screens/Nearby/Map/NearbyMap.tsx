import type {Pin, Search} from '@dailymenu/core/api/nearby';
import {distanceM, radiusInMetres, type Position} from '@dailymenu/core/distance';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {MapButton} from '../../../components/maps/MapButton';
import {MapCanvas} from '../../../components/maps/MapCanvas';
import {centreMarker} from '../../../components/maps/markers';
import type {MapMarker} from '../../../components/maps/types';
import {useFormat} from '../../../components/useFormat';
import {usePins} from '../../../queries/pins';
import type {Listing} from '../../../queries/savedMenus';
import {centreOnPlace} from '../../../services/location';
import {areaAround, scaled, type Area, type Viewport} from '../../../services/mapArea';
import {RADIUS, TARGET, useColors} from '../../../styles/theme';
import {NoPins} from './NoPins';
import {PinCards} from './PinCards';
import {PinsBanner} from './PinsBanner';
import {PricePin} from './PricePin';
import {ringLabels, ringsAround} from './rings';

/** The share of the radius by which the map must have moved for a search there to be another search. */
const MOVED = 0.2;

const circleOf = ({lat, lon, radiusKm}: Search): string => [lat, lon, radiusKm].join();
const wholeCircle = (search: Search): Area => areaAround(search, radiusInMetres(search.radiusKm) * 1.08);

/** The whole matching set as price pins. Mount it only where `canShowMap()`. */
export function NearbyMap({search, listing}: {search: Search; listing: Listing | undefined}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const {primary} = useColors();
    const radiusM = radiusInMetres(search.radiusKm);
    const [viewport, setViewport] = useState<Viewport>();
    const pins = usePins(search, viewport, listing);

    // The map returns to the whole circle when that changes, except through "Search here".
    const [camera, setCamera] = useState(() => ({circle: circleOf(search), area: wholeCircle(search)}));
    const show = (area: Area): void => setCamera({circle: circleOf(search), area});
    if (camera.circle !== circleOf(search)) {
        show(wholeCircle(search));
    }
    const searchAt = ({lat, lon}: Position): void => {
        setCamera({...camera, circle: circleOf({...search, lat, lon})});
        centreOnPlace({lat, lon, name: null});
    };

    const [choice, setChoice] = useState<{search: Search; pin: Pin}>();
    const chosen = choice?.search === search ? choice.pin : undefined;
    const close = (): void => setChoice(undefined);

    const press = (pin: Pin, view: Viewport): void => {
        if (pin.expansionZoom === null) {
            setChoice({search, pin});
        } else {
            close();
            // Half a level more, since fitting an area can round the zoom down.
            show(scaled({...view, lat: pin.lat, lon: pin.lon}, 2 ** (view.zoom - pin.expansionZoom - 0.5)));
        }
    };
    const toMarker = (pin: Pin): MapMarker => {
        const selected = pin.restaurantIds.some(id => chosen?.restaurantIds.includes(id));
        return {
            id: `${pin.lat},${pin.lon}`,
            lat: pin.lat,
            lon: pin.lon,
            layer: selected ? 3 : 2,
            view: <PricePin pin={pin} selected={selected} />,
            button: {
                label: t('map.pin', {count: pin.count, price: format.price(pin.price)}),
                onPress: () => viewport && press(pin, viewport),
            },
        };
    };

    const {items} = pins;
    const rings = ringsAround(search, radiusM);
    const isAway = viewport && distanceM(viewport, search) > radiusM * MOVED;
    return (
        <View style={styles.fill}>
            <View style={styles.fill}>
                <MapCanvas
                    label={t('map.ofMenus')}
                    area={camera.area}
                    focus={chosen}
                    rings={rings}
                    markers={[
                        ...(viewport ? ringLabels(rings, [search, ...items], viewport) : []),
                        centreMarker(search),
                        ...items.map(toMarker),
                    ]}
                    onMoved={setViewport}
                    onPress={close}
                />
                <View style={styles.controls}>
                    <View style={styles.side}>
                        {pins.isLoading && (
                            <ActivityIndicator accessible accessibilityLabel={t('common.loading')} color={primary} />
                        )}
                    </View>
                    {isAway && !chosen && (
                        <Button
                            icon="magnifying-glass"
                            label={t('map.searchHere')}
                            onPress={() => searchAt(viewport)}
                            style={styles.pill}
                        />
                    )}
                    <MapButton icon="crosshairs" label={t('map.recentre')} onPress={() => show(wholeCircle(search))} />
                </View>
                {/* Over the map: a banner that resized it would ask for other pins, and so remove itself. */}
                <View style={styles.banner}>
                    <PinsBanner pins={pins} />
                </View>
            </View>
            {chosen && <PinCards restaurantIds={chosen.restaurantIds} search={search} onClose={close} />}
            {pins.noneMatches && <NoPins search={search} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    // Clear of the map's credits.
    banner: {position: 'absolute', bottom: 36, left: 8, right: 8, borderRadius: RADIUS, overflow: 'hidden'},
    controls: {
        position: 'absolute',
        top: 8,
        left: 8,
        right: 8,
        flexDirection: 'row',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 4,
        pointerEvents: 'box-none',
    },
    side: {width: TARGET, height: TARGET, justifyContent: 'center', pointerEvents: 'none'},
    pill: {flexShrink: 1, minHeight: TARGET, borderRadius: TARGET / 2},
});
