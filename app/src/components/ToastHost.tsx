import type {ReactNode} from 'react';
import {View} from 'react-native';
import {hideToast, useToast} from '../services/toast';
import {GUTTER, makeStyles, RADIUS} from '../styles/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useLargeText} from './useLargeText';

/** Clear of a button at the foot of a list. */
const OVER_A_LIST = 84;
const GAP = 12;

export function ToastHost(): ReactNode {
    const styles = useStyles();
    const {toast, foot} = useToast();
    const stacked = useLargeText();
    if (!toast) {
        return null;
    }
    const {message, action} = toast;
    const bottom = foot ? foot.height + GAP : OVER_A_LIST;
    return (
        <View style={[styles.toast, {bottom}, !stacked && styles.inLine, !action && styles.passive]}>
            <Text
                role="alert"
                variant="subtitle"
                color="background"
                style={[styles.message, !stacked && styles.besideAction]}>
                {message}
            </Text>
            {action && (
                <Touchable
                    feedback="dim"
                    style={styles.action}
                    onPress={() => {
                        hideToast();
                        action.onPress();
                    }}>
                    <Text variant="title" color="primaryTint">
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    toast: {
        position: 'absolute',
        left: GUTTER,
        right: GUTTER,
        borderRadius: RADIUS,
        backgroundColor: colors.text,
    },
    inLine: {flexDirection: 'row', alignItems: 'center'},
    besideAction: {flex: 1},
    passive: {pointerEvents: 'none'},
    message: {paddingHorizontal: GUTTER, paddingVertical: 14},
    action: {justifyContent: 'center', alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingVertical: 8},
}));
