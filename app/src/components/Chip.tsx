import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';
import {useFormat} from './useFormat';

interface Props extends Omit<TouchableProps, 'children'> {
    label: string;
    /** Makes it a checkbox, or with `role="radio"` a radio button. Without it, a chip is a button. */
    selected?: boolean;
    icon?: IconName;
    /** After the label, such as the cross of a chip that removes itself. */
    endIcon?: IconName;
    count?: number;
    /** The count is being renewed: it keeps its room, unseen. */
    counting?: boolean;
}

export function Chip({label, selected, icon, endIcon, count, counting, role, style, ...props}: Props): ReactNode {
    const styles = useStyles();
    const format = useFormat();
    const color = selected ? 'primary' : count === 0 ? 'muted' : 'text';
    const kind = role ?? (selected === undefined ? 'button' : 'checkbox');
    return (
        <Touchable
            role={kind}
            aria-checked={kind === 'button' ? undefined : selected}
            feedback="dim"
            style={[styles.target, style]}
            {...props}>
            <View style={[styles.pill, count === 0 && styles.empty, selected && styles.selected]}>
                {icon && <Icon name={icon} size={13} color={color} />}
                <Text variant="subtitle" color={color} style={styles.label}>
                    {label}
                </Text>
                {count !== undefined && (
                    <Text
                        aria-hidden={counting}
                        variant="caption"
                        color={selected ? 'primary' : 'muted'}
                        style={[styles.count, counting && styles.unseen]}>
                        ({format.number(count)})
                    </Text>
                )}
                {endIcon && <Icon name={endIcon} size={12} color={color} />}
            </View>
        </Touchable>
    );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({
    label,
    single,
    children,
}: {
    label: string;
    single?: boolean;
    children: ReactNode;
}): ReactNode {
    return (
        <View role={single ? 'radiogroup' : 'group'} aria-label={label} style={useStyles().group}>
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
    target: {justifyContent: 'center', maxWidth: '100%', paddingVertical: 4, borderRadius: 22},
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: 12,
        borderRadius: 18,
        borderWidth: 1,
        borderColor: colors.fill,
        backgroundColor: colors.fill,
    },
    selected: {backgroundColor: colors.primaryTint, borderColor: colors.primary},
    empty: {backgroundColor: colors.background, borderColor: colors.divider},
    // Wide enough for most counts, so that chips stay in place while theirs change.
    count: {minWidth: 24, textAlign: 'center', fontVariant: ['tabular-nums']},
    unseen: {opacity: 0},
    label: {flexShrink: 1, fontWeight: '500'},
}));
