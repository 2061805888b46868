// What a user sees and does. Covered screens stay mounted, so everything looks at the visible one alone.
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import type {Backend} from '../../../server/test/support/cast';
import {VISIBLE_SCREEN_TEST_ID} from './app';

type Name = string | RegExp;

/** Testing Library's queries on the screen that is visible now. */
export const visible = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

/** Waits for an element. A `getBy` query would print the whole app at each failed look, and starve it. */
function find(name: Name, query: () => any) {
    const look = () => {
        const element = query();
        if (!element) {
            throw new Error(`Nothing on screen matches ${name}`);
        }
        return element;
    };
    return waitFor(look).catch(error => {
        const texts = visible().queryAllByText(/./);
        throw new Error(`${error.message}. It shows: ${texts.map(textOf).join(' | ')}`);
    });
}

const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Waits for a text, following any change of screen. */
export const see = (text: Name) => find(text, () => visible().queryAllByText(text)[0]);

// A count: printing the elements at each failed look would take seconds.
export const seeNo = (text: Name) => waitFor(() => expect(visible().queryAllByText(text).length).toBe(0));

async function press(name: Name, query: () => any) {
    const control = await find(name, query);
    await act(async () => void fireEvent.press(control));
}

/** Waits for the one control of that accessible name, and taps it. An open dialog covers the screen. */
export function tap(name: Name, role: Name = /button|checkbox|radio|link|tab/) {
    return press(name, () =>
        within(screen.queryByTestId('dialog') ?? screen.getByTestId(VISIBLE_SCREEN_TEST_ID)).queryByRole(role, {name}),
    );
}

/** Replaces the text of the field with that label. */
export async function type(label: Name, text: string) {
    const field = await find(label, () => visible().queryByLabelText(label));
    await act(async () => fireEvent.changeText(field, text));
}

/** Sets a TimeField (HH:MM). */
export async function pick(label: Name, value: string) {
    await tap(label);
    const picked = new Date(`2000-01-01T${value}:00Z`);
    await act(async () => fireEvent(visible().getByTestId('picker'), 'valueChange', {}, picked));
    if (visible().queryByTestId('picker')) {
        await tap(label);
    }
}

export const openTab = (tab: 'nearby' | 'match' | 'myMenus' | 'profile') =>
    press(tab, () => visible().queryByTestId(`tab-${tab}`));

/** The top bar's back button. */
export const goBack = () => press('back', () => visible().queryByTestId('back'));

/** From the first screen to the end of the code step. */
export async function signInOnScreen(server: Backend, email: string) {
    await type('E-mail address', email);
    await tap('Continue');
    await see('Enter your code');
    await type('6-digit code', await server.codeFor(email));
    await tap('Sign in');
}
