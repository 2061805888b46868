import type {ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import {useColors} from '../styles/theme';

export function Shimmer({bars}: {bars: ViewStyle[]}): ReactNode {
    const {fill} = useColors();
    return (
        <div className="shimmer">
            {bars.map((style, index) => (
                <View key={index} style={[style, {backgroundColor: fill}]} />
            ))}
        </div>
    );
}
