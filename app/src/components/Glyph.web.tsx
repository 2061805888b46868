import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {regular, solid} from 'virtual:icons';
import type {GlyphProps} from './Glyph';

for (const {family, url} of [regular, solid]) {
    document.fonts.add(new FontFace(family, `url(${url})`, {display: 'block'}));
}

export function Glyph({name, size, color, outline}: GlyphProps): ReactNode {
    const {family, glyphs} = outline ? regular : solid;
    return (
        <Text aria-hidden selectable={false} style={{fontFamily: family, fontSize: size, lineHeight: size, color}}>
            {glyphs[name]}
        </Text>
    );
}
