import type {Position} from '@dailymenu/core/distance';
import type {ReactNode} from 'react';
import type {Area, Viewport} from '../../services/mapArea';

export interface MapMarker extends Position {
    id: string;
    /** Drawn centred on the position. */
    view: ReactNode;
    /** A higher layer covers a lower one. */
    layer: number;
    /** Without it, the marker is decoration. */
    button?: {label: string; onPress: () => void};
}

export interface Ring extends Position {
    radiusM: number;
    /** The edge of the search, where the others only give the scale. */
    strong?: boolean;
}

/** What the phone's map and the browser's each draw. */
export interface MapCanvasProps {
    /** What a screen reader says. */
    label: string;
    /** The map moves to show this, each time that it is another object. */
    area: Area;
    /** Kept in sight, while a card takes the map's room. */
    focus?: Position;
    rings: Ring[];
    markers: MapMarker[];
    /** Called at first, and after every move. Without it, the map is a still picture. */
    onMoved?: (viewport: Viewport) => void;
    /** A tap beside every marker. */
    onPress?: () => void;
}
