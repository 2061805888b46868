import type {Pin, Search} from '@dailymenu/core/api/nearby';
import {distanceM, radiusInMetres} from '@dailymenu/core/distance';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {MapButton} from '../../../components/maps/MapButton';
import {MapCanvas} from '../../../components/maps/MapCanvas';
import {centreMarker} from '../../../components/maps/markers';
import type {MapMarker} from '../../../components/maps/types';
import {useFormat} from '../../../components/useFormat';
import type {PinInView} from '../../../queries/pinMenus';
import {usePins} from '../../../queries/pins';
import type {Listing} from '../../../queries/savedMenus';
import {scaled, type Viewport} from '../../../services/mapArea';
import {RADIUS, TARGET, useColors} from '../../../styles/theme';
import {NoPins} from './NoPins';
import {PinCards} from './PinCards';
import {PinsBanner} from './PinsBanner';
import {PricePin} from './PricePin';
import {ringLabels, ringsAround} from './rings';
import {useCamera} from './useCamera';

/** The share of the radius by which the map must have moved for a search there to be another search. */
const MOVED = 0.2;

interface Props {
    search: Search;
    /** The list, if it is of the searched day. */
    listing: Listing | undefined;
}

/** The whole matching set as price pins. Mount it only where `canShowMap()`. */
export function NearbyMap({search, listing}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const {primary} = useColors();
    const radiusM = radiusInMetres(search.radiusKm);
    const [viewport, setViewport] = useState<Viewport>();
    const pins = usePins(search, viewport, listing);

    const camera = useCamera(search, pins.extent);

    const [choice, setChoice] = useState<PinInView & {search: Search}>();
    const chosen = choice?.search === search ? choice : undefined;
    const close = (): void => setChoice(undefined);

    const zoomOn = ({lat, lon, expansionZoom}: Pin): (() => void) | undefined => {
        if (!viewport || expansionZoom === null) {
            return undefined;
        }
        return () => {
            close();
            // Half a level more, since fitting an area can round the zoom down.
            camera.show(scaled({...viewport, lat, lon}, 2 ** (viewport.zoom - expansionZoom - 0.5)));
        };
    };
    const toMarker = (pin: Pin): MapMarker => {
        const selected = pin.lat === chosen?.pin.lat && pin.lon === chosen.pin.lon;
        return {
            id: `${pin.lat},${pin.lon}`,
            lat: pin.lat,
            lon: pin.lon,
            layer: selected ? 3 : 2,
            view: <PricePin pin={pin} selected={selected} />,
            button: {
                label: t('map.pin', {count: pin.count, price: format.price(pin.price)}),
                onPress: () => setChoice({search, pin, view: pins.view}),
            },
        };
    };

    const {items} = pins;
    const rings = ringsAround(search, radiusM);
    const isAway = viewport && [search, camera.fitted].every(home => distanceM(viewport, home) > radiusM * MOVED);
    return (
        <View style={styles.fill}>
            <View style={styles.fill}>
                <MapCanvas
                    label={t('map.ofMenus')}
                    area={camera.area}
                    focus={chosen?.pin}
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
                            onPress={() => camera.searchAt(viewport)}
                            style={styles.pill}
                        />
                    )}
                    <MapButton icon="crosshairs" label={t('map.recentre')} onPress={() => camera.show(camera.fitted)} />
                </View>
                {/* Over the map: a banner that resized it would ask for other pins, and so remove itself. */}
                <View style={styles.banner}>
                    <PinsBanner pins={pins} />
                </View>
            </View>
            {chosen && (
                <PinCards
                    key={`${chosen.pin.lat},${chosen.pin.lon}`}
                    search={search}
                    chosen={chosen}
                    listed={listing?.items}
                    onZoom={zoomOn(chosen.pin)}
                    onClose={close}
                />
            )}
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
