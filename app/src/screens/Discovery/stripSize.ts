import {useWindowDimensions} from 'react-native';
import {COLUMN_WIDTH, GUTTER, typography} from '../../styles/theme';

export const CARD_GAP = 8;
export const CARD_PADDING = 6;
export const DISH_LINES = 2;
const CARD_WIDTH = 324;
/** How much of the next card shows, to say that the strip scrolls. */
const PEEK = 20;
const LARGE_TEXT = 1.2;

export interface StripSize {
    width: number;
    height: number;
    largeText: boolean;
}

/** A card's size. It depends on the device alone, so that nothing that loads can move the list below. */
export function useStripSize(): StripSize {
    const {width, fontScale} = useWindowDimensions();
    const largeText = fontScale >= LARGE_TEXT;
    const {title, caption} = typography;
    const captionLines = DISH_LINES + 1 + (largeText ? 2 : 1);
    return {
        width: Math.min(CARD_WIDTH * Math.max(1, fontScale), Math.min(width, COLUMN_WIDTH) - GUTTER - CARD_GAP - PEEK),
        height: Math.ceil((title.lineHeight + captionLines * caption.lineHeight) * fontScale) + 4 * CARD_PADDING,
        largeText,
    };
}
