// What both maps draw to give a sense of place.
import {walkMinutes, type Position} from '@dailymenu/core/distance';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {useFormat} from '../useFormat';
import type {MapMarker, Ring} from './types';

function CentreDot(): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.halo}>
            <View style={styles.dot} />
        </View>
    );
}

function RingLabel({radiusM, strong}: Ring): ReactNode {
    const {t} = useTranslation();
    const color = strong ? 'primary' : 'muted';
    const label = t('map.ring', {distance: useFormat().distance(radiusM), minutes: walkMinutes(radiusM)});
    const styles = useStyles();
    return (
        <View style={styles.label}>
            <Icon name="person-walking" size={10} color={color} />
            <Text variant="caption" color={color} allowFontScaling={false} style={styles.labelText}>
                {label}
            </Text>
        </View>
    );
}

export function centreMarker({lat, lon}: Position): MapMarker {
    return {id: 'centre', lat, lon, layer: 1, view: <CentreDot />};
}

export function ringMarker(ring: Ring, at: Position): MapMarker {
    return {id: `ring ${ring.radiusM}`, ...at, layer: 0, view: <RingLabel {...ring} />};
}

const useStyles = makeStyles(({colors}) => ({
    halo: {padding: 7, borderRadius: 16, backgroundColor: `${colors.primary}33`},
    dot: {
        width: 18,
        height: 18,
        borderRadius: 9,
        borderWidth: 3,
        borderColor: colors.background,
        backgroundColor: colors.primary,
    },
    label: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 6,
        borderRadius: 9,
        backgroundColor: colors.background,
    },
    labelText: {fontSize: 11, fontWeight: '600'},
}));
