import type {KeyboardEvent} from 'react';
import type {PressableProps} from 'react-native';

/** react-native-web gives the space bar to buttons alone. It is also the key of checkboxes and radio buttons. */
export function spaceKey({role}: PressableProps): object {
    function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
        if (event.key === ' ') {
            event.preventDefault();
            event.currentTarget.click();
        }
    }
    return role === 'checkbox' || role === 'radio' ? {onKeyDown} : {};
}
