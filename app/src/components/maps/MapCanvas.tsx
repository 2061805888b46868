import type {Position} from '@dailymenu/core/distance';
import {MAX_MAP_ZOOM} from '@dailymenu/core/searchChoices';
import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {Platform, StyleSheet, useColorScheme, useWindowDimensions, View} from 'react-native';
import MapView, {Circle, Marker, type LatLng, type Region} from 'react-native-maps';
import {degreesPerPoint, type Area} from '../../services/mapArea';
import {useColors} from '../../styles/theme';
import {ringStyle} from './ringStyle';
import type {MapCanvasProps} from './types';

const MOVE_MS = 300;
const CENTRED = {x: 0.5, y: 0.5};
/** The shops and restaurants of Google's own map would pass for pins. */
const WITHOUT_BUSINESSES = [{featureType: 'poi.business', stylers: [{visibility: 'off'}]}];

const toLatLng = ({lat, lon}: Position): LatLng => ({latitude: lat, longitude: lon});
const toRegion = (area: Area): Region => ({
    ...toLatLng(area),
    latitudeDelta: area.latSpan,
    longitudeDelta: area.lonSpan,
});

/** Mount it only where `canShowMap()`. One that moves is taken to be as wide as the window. */
export function MapCanvas({label, area, focus, rings, markers, onMoved, onPress}: MapCanvasProps): ReactNode {
    const colors = useColors();
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const {width} = useWindowDimensions();
    const map = useRef<MapView>(null);
    const still = !onMoved;

    const report = ({latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan}: Region): void => {
        const zoom = Math.log2((degreesPerPoint(0) * width) / lonSpan);
        // Apple's map may stop short of the last level, the one that splits the closest neighbours.
        onMoved?.({lat, lon, latSpan, lonSpan, zoom: zoom >= MAX_MAP_ZOOM - 1 ? MAX_MAP_ZOOM : zoom});
    };
    const reportAtOnce = useEffectEvent(report);
    useEffect(() => {
        map.current?.animateToRegion(toRegion(area), MOVE_MS);
        // Pins then load while the map moves, and also if it never says that it has.
        reportAtOnce(toRegion(area));
    }, [area]);
    useEffect(() => {
        if (focus) {
            map.current?.animateCamera({center: toLatLng(focus)}, {duration: MOVE_MS});
        }
    }, [focus]);

    return (
        <View accessible={still} aria-label={label} style={[styles.frame, still && styles.still]}>
            <MapView
                ref={map}
                // Android reads the colour scheme once, and not at all if `liteMode` is given.
                key={scheme}
                userInterfaceStyle={scheme}
                style={styles.frame}
                initialRegion={toRegion(area)}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                moveOnMarkerPress={false}
                showsPointsOfInterests={false}
                customMapStyle={WITHOUT_BUSINESSES}
                onRegionChangeComplete={report}
                onPress={({nativeEvent}) => nativeEvent.action === 'marker-press' || onPress?.()}>
                {rings.map(ring => {
                    const {stroke, width: strokeWidth, fill} = ringStyle(ring, colors);
                    return (
                        <Circle
                            key={ring.radiusM}
                            center={toLatLng(ring)}
                            radius={ring.radiusM}
                            strokeColor={stroke}
                            strokeWidth={strokeWidth}
                            fillColor={fill}
                        />
                    );
                })}
                {markers.map(({id, view, layer, button, ...position}) => (
                    <Marker
                        // Android reads `zIndex` only when it creates a marker.
                        key={Platform.OS === 'android' ? `${id} ${layer}` : id}
                        coordinate={toLatLng(position)}
                        anchor={CENTRED}
                        zIndex={layer}
                        stopPropagation
                        accessible={Boolean(button)}
                        accessibilityRole={button && 'button'}
                        accessibilityLabel={button?.label}
                        onPress={button?.onPress}>
                        {/* A marker is sized by its first native child, so that one must not be flattened away. */}
                        <View collapsable={false}>{view}</View>
                    </Marker>
                ))}
            </MapView>
        </View>
    );
}

const styles = StyleSheet.create({frame: {flex: 1}, still: {pointerEvents: 'none'}});
