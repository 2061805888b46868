import type {KeyboardEvent} from 'react';
import type {PressableProps} from 'react-native';

const STEPS: Record<string, number> = {ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1};

/** Chooses the next or the previous radio button of the group, round and round. */
function moveFrom(radio: HTMLElement, step: number): void {
    const group = radio.closest('[role=radiogroup]');
    const radios = [...(group?.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])') ?? [])];
    const next = radios.at((radios.indexOf(radio) + step) % radios.length);
    next?.focus();
    if (next?.getAttribute('aria-checked') === 'false') {
        next.click();
    }
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const {key, currentTarget: control} = event;
    const step = STEPS[key];
    if (key === ' ') {
        event.preventDefault();
        control.click();
    } else if (step && control.getAttribute('role') === 'radio' && !event.altKey && !event.metaKey) {
        event.preventDefault();
        moveFrom(control, step);
    }
}

/** The space bar and the arrows: react-native-web gives keys to buttons alone. */
export function choiceKeys({role}: PressableProps): object {
    return role === 'checkbox' || role === 'radio' ? {onKeyDown} : {};
}
