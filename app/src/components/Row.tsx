import {ListItemBase} from '@rneui/base/dist/ListItem/ListItem';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, makeStyles} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';
import {useLargeText} from './useLargeText';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** Words at the right, such as a status. Large text puts them under the title. */
    aside?: ReactNode;
    /** At the right: an icon or, in a row that cannot be tapped, a control. */
    end?: ReactNode;
    destructive?: boolean;
    /** On by default in a row that can be tapped, unless it is destructive. */
    chevron?: boolean;
}

export function Row({title, subtitle, icon, aside, end, destructive, chevron, ...props}: RowProps): ReactNode {
    const styles = useStyles();
    const largeText = useLargeText();
    const content = (
        <ListItemBase containerStyle={styles.row}>
            {/* One child: the list item pads between its children, absent ones included. */}
            <>
                {icon && (
                    <View style={styles.icon}>
                        <Icon name={icon} color={destructive ? 'error' : 'muted'} />
                    </View>
                )}
                <View style={styles.texts}>
                    <Text variant="title" color={destructive ? 'error' : 'text'}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="subtitle" color="muted">
                            {subtitle}
                        </Text>
                    ) : null}
                    {largeText && aside}
                </View>
                {!largeText && aside}
                {end}
                {(chevron ?? (props.onPress && !destructive)) ? <Icon name="chevron-right" size={13} /> : null}
            </>
        </ListItemBase>
    );
    return props.onPress ? <Touchable {...props}>{content}</Touchable> : content;
}

const useStyles = makeStyles(({colors}) => ({
    row: {
        gap: 12,
        minHeight: 52,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        backgroundColor: 'transparent',
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    icon: {width: 24, alignItems: 'center'},
    texts: {flex: 1, alignItems: 'flex-start'},
}));
