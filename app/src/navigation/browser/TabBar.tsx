import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {makeStyles} from '../../styles/theme';
import {TAB_NAMES, TABS, type Tab} from '../tabs';
import {commands} from './stacks';

export function TabBar({current}: {current: Tab}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View role="navigation" style={styles.bar}>
            {TAB_NAMES.map(tab => {
                const color = tab === current ? 'primary' : 'muted';
                return (
                    <Touchable
                        key={tab}
                        aria-current={tab === current ? 'page' : undefined}
                        onPress={() => commands.switchTab(tab)}
                        style={styles.tab}>
                        <Icon name={TABS[tab].icon} size={20} color={color} />
                        <Text color={color} centred style={styles.label}>
                            {t(`common.tabs.${tab}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {
        flexDirection: 'row',
        backgroundColor: colors.background,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    tab: {flex: 1, alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 6},
    label: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
}));
