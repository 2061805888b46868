import {circle, divIcon, marker, tileLayer, type Map as LeafletMap} from 'leaflet';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {useEffect, useState, type ReactNode} from 'react';
import {createPortal} from 'react-dom';
import {useColors} from '../../../styles/theme';
import {Touchable} from '../../Touchable';
import {ringStyle} from '../ringStyle';
import type {MapMarker, Ring} from '../types';

/** Most tile servers stop here; Leaflet enlarges their last level. */
const LAST_TILE_ZOOM = 19;
/** Leaflet adds a marker's height on the screen, in pixels, to its z-index. */
const LAYER_STEP = 10_000;

export function TileLayer({map, url}: {map: LeafletMap; url: string}): null {
    useEffect(() => {
        const tiles = tileLayer(url, {maxNativeZoom: LAST_TILE_ZOOM, maxZoom: MAX_MAP_ZOOM}).addTo(map);
        return () => void tiles.remove();
    }, [map, url]);
    return null;
}

export function RingLayer({map, ring}: {map: LeafletMap; ring: Ring}): null {
    const {lat, lon, radiusM: radius} = ring;
    const {stroke: color, width: weight, fill: fillColor} = ringStyle(ring, useColors());
    useEffect(() => {
        const options = {radius, color, weight, fillColor, fillOpacity: 1, interactive: false};
        const drawn = circle([lat, lon], options).addTo(map);
        return () => void drawn.remove();
    }, [map, lat, lon, radius, color, weight, fillColor]);
    return null;
}

/** Leaflet only places an empty element. React fills it, so that no text is ever read as HTML. */
export function MarkerLayer({map, marker: shown}: {map: LeafletMap; marker: MapMarker}): ReactNode {
    const {lat, lon, view, layer, button} = shown;
    const [element] = useState(() => document.createElement('div'));
    const [placed] = useState(() =>
        marker([lat, lon], {
            icon: divIcon({html: element, className: 'map-marker', iconSize: [0, 0]}),
            keyboard: false,
            interactive: false,
        }),
    );
    useEffect(() => {
        placed.addTo(map);
        return () => void placed.remove();
    }, [map, placed]);
    useEffect(() => void placed.setLatLng([lat, lon]).setZIndexOffset(layer * LAYER_STEP), [placed, lat, lon, layer]);

    return createPortal(
        button ? (
            <Touchable feedback="dim" aria-label={button.label} onPress={button.onPress}>
                {view}
            </Touchable>
        ) : (
            <div aria-hidden>{view}</div>
        ),
        element,
    );
}
