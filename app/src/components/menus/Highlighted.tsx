import {fold, foldedWords} from '@dailymenu/core/folding';
import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {useColors} from '../../styles/theme';

const WORD = /([\p{L}\p{N}\p{M}]+)/u;

/** Whether a word of the text starts with a word of the wish, as in matching. */
export function answersWish(text: string, wish = ''): boolean {
    return foldedWords(wish).some(word => ` ${fold(text)}`.includes(` ${word}`));
}

/** Goes inside a Text. */
export function Mark({children}: {children: ReactNode}): ReactNode {
    const {warning, warningTint} = useColors();
    return (
        <Text testID="mark" style={{color: warning, backgroundColor: warningTint}}>
            {children}
        </Text>
    );
}

/** A text with the words that answer the wish marked. Goes inside a Text. */
export function Highlighted({text, wish}: {text: string; wish?: string}): ReactNode {
    return answersWish(text, wish)
        ? text.split(WORD).map((part, index) => (answersWish(part, wish) ? <Mark key={index}>{part}</Mark> : part))
        : text;
}
