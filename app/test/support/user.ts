// What a user sees and does. Covered screens stay mounted, so everything looks at the visible one alone.
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import type {Backend} from '../../../server/test/support/cast';
import {VISIBLE_SCREEN_TEST_ID} from './app';

type Name = string | RegExp;

/** Testing Library's queries on the screen that is visible now. */
export const visible = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

/** Waits for a text, following any change of screen. */
export const see = (text: Name) => waitFor(() => visible().getAllByText(text)[0]);

export const seeNo = (text: Name) => waitFor(() => expect(visible().queryAllByText(text)).toHaveLength(0));

async function press(find: () => any) {
    const control = await waitFor(find);
    await act(async () => void fireEvent.press(control));
}

/** Waits for the one control of that accessible name, and taps it. An open dialog covers the screen. */
export function tap(name: Name, role: Name = /button|checkbox|radio|link|tab/) {
    return press(() =>
        within(screen.queryByTestId('dialog') ?? screen.getByTestId(VISIBLE_SCREEN_TEST_ID)).getByRole(role, {name}),
    );
}

/** Replaces the text of the field with that label. */
export async function type(label: Name, text: string) {
    const field = await waitFor(() => visible().getByLabelText(label));
    await act(async () => fireEvent.changeText(field, text));
}

/** Sets a DateField (YYYY-MM-DD) or a TimeField (HH:MM). */
export async function pick(label: Name, value: string) {
    await tap(label);
    const picked = new Date(value.includes(':') ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`);
    await act(async () => fireEvent(visible().getByTestId('picker'), 'valueChange', {}, picked));
    if (visible().queryByTestId('picker')) {
        await tap(label);
    }
}

export const openTab = (tab: 'nearby' | 'match' | 'myMenus' | 'profile') =>
    press(() => visible().getByTestId(`tab-${tab}`));

/** The top bar's back button. */
export const goBack = () => press(() => visible().getByTestId('back'));

/** From the first screen to the end of the code step. */
export async function signInOnScreen(server: Backend, email: string) {
    await type('E-mail address', email);
    await tap('Continue');
    await see('Enter your code');
    await type('6-digit code', await server.codeFor(email));
    await tap('Sign in');
}
