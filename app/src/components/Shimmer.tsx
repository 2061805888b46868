import type {ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import {useColors} from '../styles/theme';

/** Grey bars, one per style. */
export function Shimmer({bars}: {bars: ViewStyle[]}): ReactNode {
    const colors = useColors();
    return (
        <SkeletonPlaceholder backgroundColor={colors.fill} highlightColor={colors.background}>
            <View>
                {bars.map((style, index) => (
                    <View key={index} style={style} />
                ))}
            </View>
        </SkeletonPlaceholder>
    );
}
