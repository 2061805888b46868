import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {GUTTER} from '../styles/theme';
import {Shimmer} from './Shimmer';

const ROW: ViewStyle[] = [
    {width: '45%', height: 14, marginTop: 20, borderRadius: 4},
    {width: '85%', height: 20, marginTop: 10, borderRadius: 4},
    {width: '60%', height: 14, marginTop: 10, marginBottom: 12, borderRadius: 4},
];

export function Skeleton({rows = 5}: {rows?: number}): ReactNode {
    const {t} = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
            <Shimmer bars={Array.from({length: rows}, () => ROW).flat()} />
        </View>
    );
}

const styles = StyleSheet.create({skeleton: {paddingHorizontal: GUTTER, flexShrink: 1, overflow: 'hidden'}});
