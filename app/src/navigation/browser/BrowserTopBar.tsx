import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {GUTTER, makeStyles} from '../../styles/theme';
import {definitionOf} from '../screens';
import type {Entry, TopBar} from '../types';
import {commands} from './stacks';

export function BrowserTopBar({entry, visible, title, buttons}: TopBar & {entry: Entry; visible: boolean}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    useEffect(() => {
        if (visible) {
            document.title = [...new Set([title, t('common.appName')])].join(' · ');
        }
    }, [visible, title, t]);

    if (definitionOf(entry.name).topBar === false) {
        return null;
    }
    return (
        <View style={styles.bar}>
            {!entry.isRoot && (
                <IconButton icon="chevron-left" label={t('common.back')} onPress={() => commands.back(entry.id)} />
            )}
            <Text variant="dish" heading={1} numberOfLines={1} style={[styles.title, entry.isRoot && styles.alone]}>
                {title}
            </Text>
            {buttons.map(button => (
                <Button key={button.label} variant="plain" {...button} />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 52,
        paddingHorizontal: 4,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    title: {flex: 1},
    alone: {marginLeft: GUTTER - 4},
}));
