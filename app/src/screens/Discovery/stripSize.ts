import {useWindowDimensions} from 'react-native';
import {COLUMN_WIDTH, GUTTER, LARGE_TEXT, typography} from '../../styles/theme';

export const CARD_GAP = 8;
export const CARD_PADDING = 6;
const CARD_WIDTH = 324;
/** How much of the next card shows, to say that the strip scrolls. */
const PEEK = 20;

interface StripSize {
    width: number;
    height: number;
    largeText: boolean;
    /** The most that each text may take. */
    lines: Record<'name' | 'place' | 'dish' | 'reason', number>;
}

/** A card's size. It depends on the device alone, so that nothing that loads can move the list below. */
export function useStripSize(): StripSize {
    const {width, fontScale} = useWindowDimensions();
    const scale = Math.max(1, fontScale);
    const lines = {name: Math.round(scale), place: 1, dish: 2, reason: Math.ceil(2 * scale - 1)};
    const textHeight =
        lines.name * typography.title.lineHeight +
        (lines.place + lines.dish + lines.reason) * typography.caption.lineHeight;
    return {
        width: Math.min(CARD_WIDTH * scale, Math.min(width, COLUMN_WIDTH) - GUTTER - CARD_GAP - PEEK),
        height: Math.ceil(textHeight * scale) + 4 * CARD_PADDING,
        largeText: scale >= LARGE_TEXT,
        lines,
    };
}
