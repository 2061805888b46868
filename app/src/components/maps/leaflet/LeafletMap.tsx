import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {map as createMap, type Handler, type LeafletMouseEvent, type Map as Leaflet, type PointTuple} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {useEffect, useEffectEvent, useRef, useState, type MouseEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServerConfig} from '../../../queries/serverConfig';
import {boundsOf, type Viewport} from '../../../services/mapArea';
import {useColors} from '../../../styles/theme';
import {Text} from '../../Text';
import {MapButton} from '../MapButton';
import type {MapCanvasProps} from '../types';
import {MarkerLayer, RingLayer, TileLayer} from './layers';
import './map.css';

type Dragging = Handler & {moved(): boolean};

const MIN_ZOOM = 5;
const FOCUS_MARGIN: PointTuple = [48, 40];

function open(element: HTMLElement, moves: boolean): Leaflet {
    return createMap(element, {
        minZoom: MIN_ZOOM,
        maxZoom: MAX_MAP_ZOOM,
        zoomSnap: 0.1,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        dragging: moves,
        touchZoom: moves,
        scrollWheelZoom: moves,
        doubleClickZoom: moves,
        boxZoom: moves,
        keyboard: moves,
    });
}

function viewportOf(map: Leaflet): Viewport {
    const {lat, lng: lon} = map.getCenter().wrap();
    const bounds = map.getBounds();
    const [latSpan, lonSpan] = [bounds.getNorth() - bounds.getSouth(), bounds.getEast() - bounds.getWest()];
    return {lat, lon, latSpan, lonSpan, zoom: map.getZoom()};
}

export function LeafletMap({label, area, focus, rings, markers, onMoved, onPress}: MapCanvasProps): ReactNode {
    const {t} = useTranslation();
    const colors = useColors();
    const {tileUrl, tileAttribution} = useServerConfig() ?? {};
    const element = useRef<HTMLDivElement>(null);
    const [map, setMap] = useState<Leaflet>();
    const moves = Boolean(onMoved);

    const moved = useEffectEvent((opened: Leaflet) => onMoved?.(viewportOf(opened)));
    const clicked = useEffectEvent(({originalEvent: {target}}: LeafletMouseEvent) => {
        if (!(target as Element).closest('.map-marker')) {
            onPress?.();
        }
    });
    useEffect(() => {
        const opened = open(element.current as HTMLElement, moves);
        opened.on({moveend: () => moved(opened), click: event => clicked(event)});
        setMap(opened);
        return () => {
            // A zoom that is under way ends on a timer, which fails on a removed map unless this is unset.
            Object.assign(opened, {_animatingZoom: false}).remove();
        };
    }, [moves]);

    useEffect(() => {
        const {west, south, east, north} = boundsOf(area);
        map?.fitBounds([
            [south, west],
            [north, east],
        ]);
    }, [map, area]);

    useEffect(() => {
        // It also fires once as it starts to observe.
        const sizes = new ResizeObserver(() => {
            map?.invalidateSize();
            if (focus) {
                map?.panInside([focus.lat, focus.lon], {padding: FOCUS_MARGIN, animate: false});
            }
        });
        sizes.observe(element.current as HTMLElement);
        return () => sizes.disconnect();
    }, [map, focus]);

    // A pin moves with the map, so a drag that began on it would end in a click on it. A key's click has no detail.
    const ignoreEndOfDrag = (event: MouseEvent): void => {
        if (event.detail > 0 && (map?.dragging as Dragging).moved()) {
            event.stopPropagation();
        }
    };

    return (
        <>
            <div
                ref={element}
                role={moves ? 'group' : 'img'}
                aria-label={label}
                className="map"
                style={{color: colors.divider}}
            />
            {map && tileUrl && <TileLayer map={map} url={tileUrl} />}
            {map && rings.map(ring => <RingLayer key={ring.radiusM} map={map} ring={ring} />)}
            <div onClickCapture={ignoreEndOfDrag}>
                {map && markers.map(marker => <MarkerLayer key={marker.id} map={map} marker={marker} />)}
            </div>
            {moves && !focus && (
                <View style={styles.zoom}>
                    <MapButton repeatable icon="plus" label={t('map.zoomIn')} onPress={() => map?.zoomIn()} />
                    <MapButton repeatable icon="minus" label={t('map.zoomOut')} onPress={() => map?.zoomOut()} />
                </View>
            )}
            {tileUrl && (
                <Text variant="caption" color="muted" style={[styles.credit, {backgroundColor: colors.background}]}>
                    {tileAttribution}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    zoom: {position: 'absolute', top: 60, right: 8, gap: 8},
    credit: {position: 'absolute', right: 0, bottom: 0, paddingHorizontal: 4, fontSize: 11},
});
