import {waitFor} from '@testing-library/react-native';
import {openTab, tap, visible} from './user';

export async function openDashboard() {
    await openTab('profile');
    await tap(/^My restaurants/);
}

export const expectTyped = (label: string, text: string) =>
    waitFor(() => expect(visible().getByLabelText(label).props.value).toBe(text));
