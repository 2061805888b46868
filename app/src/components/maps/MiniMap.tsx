import {distanceM, WALK_METRES_PER_MINUTE, type Position} from '@dailymenu/core/distance';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {areaAround, awayFrom} from '../../services/mapArea';
import {makeStyles} from '../../styles/theme';
import {Icon} from '../Icon';
import {canShowMap} from './canShowMap';
import {MapCanvas} from './MapCanvas';
import {centreMarker, ringMarker} from './markers';

const SMALLEST_RADIUS_M = 2 * WALK_METRES_PER_MINUTE;
/** From further away, showing both ends would hide the restaurant's streets. */
const FARTHEST_START_M = 2000;

interface Props {
    position: Position;
    /** Where the diner would start from. It is shown if it is close. */
    from?: Position | null;
    style?: StyleProp<ViewStyle>;
}

/** A still map around a restaurant. Nothing at all where the device has no map. */
export function MiniMap({position: {lat, lon}, from, style}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const awayM = from ? distanceM(from, {lat, lon}) : Infinity;
    const start = awayM <= FARTHEST_START_M ? from : null;
    const radiusM = Math.max(SMALLEST_RADIUS_M, start ? awayM : 0);
    const area = useMemo(() => areaAround({lat, lon}, radiusM * 1.25), [lat, lon, radiusM]);
    if (!canShowMap()) {
        return null;
    }

    // Its label reads as the diner's walk, so it is drawn only where it passes through their start.
    const rings = radiusM === awayM ? [{lat, lon, radiusM}] : [];
    const pin = (
        <View style={styles.pin}>
            <Icon name="utensils" size={14} color="onPrimary" />
        </View>
    );
    const markers = [
        {id: 'restaurant', lat, lon, layer: 2, view: pin},
        ...rings.map(ring => ringMarker(ring, awayFrom(ring, radiusM, start && start.lat > lat ? 180 : 0))),
        ...(start ? [centreMarker(start)] : []),
    ];
    return (
        <View style={[styles.frame, style]}>
            <MapCanvas label={t('map.ofRestaurant')} area={area} rings={rings} markers={markers} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    frame: {height: 168, overflow: 'hidden'},
    pin: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 18,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.primary,
    },
}));
