import {useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/**
 * FlashList keeps the first card in sight where it is, which at the top would hide the cards that arrive before it.
 * The `key` changes to start the list afresh then, and with each `listId`.
 */
export function useStayAtTop(listId: string, ids: string[]): {key: string; onScroll: ScrollViewProps['onScroll']} {
    const [top, setTop] = useState({id: ids[0], restarts: 0});
    const [scrolledKey, setScrolledKey] = useState<string>();
    const key = `${listId} ${top.restarts}`;
    if (top.id !== ids[0]) {
        const isPushedDown = top.id !== undefined && ids.includes(top.id);
        setTop({id: ids[0], restarts: top.restarts + Number(isPushedDown && scrolledKey !== key)});
    }
    return {key, onScroll: ({nativeEvent}) => setScrolledKey(nativeEvent.contentOffset.y > 0 ? key : undefined)};
}
