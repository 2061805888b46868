import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenVisible} from '../navigation/screenContext';
import {keepToastsAbove} from '../services/toast';
import {GUTTER, makeStyles} from '../styles/theme';
import {KeyboardFrame} from './KeyboardFrame';

export interface ScreenProps {
    children: ReactNode;
    /** Gutters and gaps, for fields and paragraphs. Rows and banners bring their own. */
    padded?: boolean;
    /** Pinned under the content and above the keyboard: the main button. */
    footer?: ReactNode;
    /** A banner pinned just above the footer. */
    notice?: ReactNode;
}

/** The frame of a screen that scrolls. A list needs none. */
export function Screen({children, padded, footer, notice}: ScreenProps): ReactNode {
    const styles = useStyles();
    const visible = useScreenVisible();
    const [footHeight, setFootHeight] = useState(0);
    useEffect(() => (visible ? keepToastsAbove(footHeight) : undefined), [visible, footHeight]);
    return (
        <KeyboardFrame
            contentContainerStyle={[styles.content, padded && styles.padded]}
            footer={
                <View onLayout={event => setFootHeight(event.nativeEvent.layout.height)}>
                    {notice}
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            }>
            {children}
        </KeyboardFrame>
    );
}

const useStyles = makeStyles(({colors}) => ({
    content: {flexGrow: 1},
    padded: {padding: GUTTER, gap: 20},
    footer: {
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
}));
