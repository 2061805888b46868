import type {ReactNode} from 'react';
import {View} from 'react-native';
import {hideToast, MAX_TOASTS_SHOWN, useToasts, type Toast} from '../services/toast';
import {GUTTER, makeStyles, RADIUS} from '../styles/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useLargeText} from './useLargeText';

/** Clear of a button at the foot of a list. */
const OVER_A_LIST = 84;
const GAP = 12;

function ToastView({id, message, action}: Toast): ReactNode {
    const styles = useStyles();
    const stacked = useLargeText();
    return (
        <View testID="toast" style={[styles.toast, !stacked && styles.inLine, !action && styles.passive]}>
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
                        hideToast(id);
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

/** The oldest is on top, so that none moves when it leaves. */
export function ToastHost(): ReactNode {
    const styles = useStyles();
    const {toasts, foot} = useToasts();
    return (
        toasts.length > 0 && (
            <View style={[styles.pile, {bottom: foot ? foot.height + GAP : OVER_A_LIST}]}>
                {toasts.slice(0, MAX_TOASTS_SHOWN).map(toast => (
                    <ToastView key={toast.id} {...toast} />
                ))}
            </View>
        )
    );
}

const useStyles = makeStyles(({colors}) => ({
    pile: {position: 'absolute', left: GUTTER, right: GUTTER, gap: 8, pointerEvents: 'box-none'},
    toast: {borderRadius: RADIUS, backgroundColor: colors.text},
    inLine: {flexDirection: 'row', alignItems: 'center'},
    besideAction: {flex: 1},
    passive: {pointerEvents: 'none'},
    message: {paddingHorizontal: GUTTER, paddingVertical: 14},
    action: {justifyContent: 'center', alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingVertical: 8},
}));
