// "New for you" as a user meets it, in the strip or in See all.
import {waitFor, within} from '@testing-library/react-native';
import {visible} from './user';

const nameOn = card =>
    within(card)
        .getByLabelText(/^Not interested/)
        .props.accessibilityLabel.replace('Not interested: ', '');

export const suggested = () => visible().queryAllByTestId('suggestion').map(nameOn);

export const suggestion = (name: string) =>
    within(
        visible()
            .getAllByTestId('suggestion')
            .find(card => nameOn(card) === name)!,
    );

export const expectSuggested = (names: string[]) => waitFor(() => expect(suggested()).toEqual(names));
