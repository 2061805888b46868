import {useState} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** The two taps of a double tap come up to half a second apart. */
const SECOND_TAP_MS = 600;
/** Less than a target, so that aiming at the next control is never taken for one. */
const SAME_PLACE_PT = 30;

interface Tap {
    control: object;
    time: number;
    x: number;
    y: number;
}

let lastTap: Tap | undefined;

function isSecondTap(control: {shownAfter?: Tap}, repeatable: boolean, event?: GestureResponderEvent): boolean {
    // A key or a screen reader presses with no position, and means the control that it names.
    if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) {
        return false;
    }
    // The touch's own time: the first tap's rendering may hold the second back. A browser's click has `timeStamp`.
    const {pageX: x, pageY: y, timestamp: time = event.timeStamp} = event.nativeEvent;
    if (lastTap && time - lastTap.time < SECOND_TAP_MS && !(repeatable && lastTap.control === control)) {
        // On a phone, a new screen or dialog measures positions from a corner of its own.
        if (control.shownAfter === lastTap || Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_PLACE_PT) {
            return true;
        }
    }
    lastTap = {control, time, x, y};
    return false;
}

/**
 * Tells a control whether a press is the second of a double tap. The first may have removed a row or opened a screen,
 * and the user has not seen what is now under the finger.
 */
export function useSecondTapCheck(repeatable: boolean): (event: GestureResponderEvent) => boolean {
    const [control] = useState(() => ({shownAfter: lastTap}));
    return event => isSecondTap(control, repeatable, event);
}
