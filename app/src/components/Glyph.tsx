import {
    FontAwesome6,
    type FontAwesome6RegularIconName,
    type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type {ReactNode} from 'react';

export interface GlyphProps {
    name: FontAwesome6SolidIconName;
    size: number;
    color: string;
    outline?: boolean;
}

export function Glyph({name, outline, ...props}: GlyphProps): ReactNode {
    return outline ? (
        <FontAwesome6 aria-hidden iconStyle="regular" name={name as FontAwesome6RegularIconName} {...props} />
    ) : (
        <FontAwesome6 aria-hidden iconStyle="solid" name={name} {...props} />
    );
}
