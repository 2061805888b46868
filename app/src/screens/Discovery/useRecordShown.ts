import type {Search} from '@dailymenu/core/api/nearby';
import {focusManager} from '@tanstack/react-query';
import {useEffect, type RefObject} from 'react';
import {Dimensions, type View} from 'react-native';
import {useScreenVisible} from '../../navigation/screenContext';
import {noteShown} from '../../queries/discoveryShown';

/** A card that was swiped past sooner was not read. */
const GLANCE_MS = 1000;

/**
 * Notes these cards once they have stayed on display, and in the window if they are in a `frame` that can scroll away.
 * One with no menu is undefined: it offered nothing to ignore.
 */
export function useRecordShown(
    {date}: Search,
    restaurantIds: (string | undefined)[],
    frame?: RefObject<View | null>,
): void {
    // A look at tomorrow's menu must not make it rest tomorrow.
    const joined = useScreenVisible() && !date && restaurantIds.filter(Boolean).join();
    useEffect(() => {
        if (!joined) {
            return undefined;
        }
        const noteIf = (isInWindow: boolean): void => {
            if (isInWindow && focusManager.isFocused()) {
                clearInterval(timer);
                noteShown(joined.split(','));
            }
        };
        const timer = setInterval(() => {
            if (frame) {
                frame.current?.measureInWindow((_x, y, _width, height) =>
                    noteIf(y > 0 && y + height < Dimensions.get('window').height),
                );
            } else {
                noteIf(true);
            }
        }, GLANCE_MS);
        return () => clearInterval(timer);
    }, [joined, frame]);
}
