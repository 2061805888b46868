import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {LIMITED_SCALE, makeStyles} from '../../styles/theme';

const LISTS = ['fresh', 'discovered'] as const;
export type ListName = (typeof LISTS)[number];

export function ListTabs({selected, onSelect}: {selected: ListName; onSelect: (list: ListName) => void}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={t('discovery.tabs.label')} style={styles.bar}>
            {LISTS.map(list => (
                <Touchable
                    key={list}
                    role="radio"
                    aria-checked={list === selected}
                    style={[styles.tab, list === selected && styles.selected]}
                    onPress={() => onSelect(list)}>
                    <Text
                        variant="title"
                        centred
                        color={list === selected ? 'primary' : 'muted'}
                        maxFontSizeMultiplier={LIMITED_SCALE}>
                        {t(`discovery.tabs.${list}`)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    tab: {flex: 1, justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent'},
    selected: {borderColor: colors.primary},
}));
