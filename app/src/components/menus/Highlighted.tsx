import {highlightWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {useColors} from '../../styles/theme';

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
    const parts = wish ? highlightWish(text, readWish(wish)) : [];
    return parts.some(part => part.isAnswer)
        ? parts.map((part, index) => (part.isAnswer ? <Mark key={index}>{part.text}</Mark> : part.text))
        : text;
}
