import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import type {KeyboardFrameProps} from './KeyboardFrame';

/** The browser makes room for the keyboard itself. The tab stop lets arrow keys scroll a page of plain text. */
export function KeyboardFrame({footer, ...scroll}: KeyboardFrameProps): ReactNode {
    return (
        <>
            <ScrollView tabIndex={0} {...scroll} />
            {footer}
        </>
    );
}
