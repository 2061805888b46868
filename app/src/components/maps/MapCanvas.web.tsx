import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {QueryState} from '../QueryState';
import type {MapCanvasProps} from './types';

/** Leaflet is fetched with the first map. As a query, that waits for a connection and can be tried again. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
    const leaflet = useQuery({
        queryKey: ['leaflet'],
        queryFn: async () => (await import('./leaflet/LeafletMap')).LeafletMap,
        staleTime: Infinity,
        gcTime: Infinity,
    });
    return (
        <View style={useStyles().frame}>
            <QueryState query={leaflet} skeleton={null}>
                {LeafletMap => <LeafletMap {...props} />}
            </QueryState>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({frame: {flex: 1, overflow: 'hidden', backgroundColor: colors.canvas}}));
