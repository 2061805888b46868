import {memo, type ReactNode} from 'react';
import {useColors, type ColorName} from '../styles/theme';
import {Glyph, type GlyphProps} from './Glyph';

/** Write names out in full: the browser build keeps the icons whose names it finds quoted in the source. */
export type IconName = GlyphProps['name'];

interface Props {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** For the icons that Font Awesome also draws hollow, such as the heart and the star. */
    outline?: boolean;
}

/** Decoration: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({size = 18, color = 'muted', ...props}: Props): ReactNode {
    return <Glyph size={size} color={useColors()[color]} {...props} />;
});
