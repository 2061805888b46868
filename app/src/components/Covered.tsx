import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** react-native-web passes `inert` on, which takes what is covered out of the keyboard's reach. */
const OUT_OF_REACH = {'aria-hidden': true, inert: true};

/** Fills its parent. While covered, its content is unseen and out of reach, but stays laid out. */
export function Covered({when, children}: {when: boolean; children: ReactNode}): ReactNode {
    return (
        <View collapsable={false} style={[StyleSheet.absoluteFill, when && styles.covered]} {...(when && OUT_OF_REACH)}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({covered: {opacity: 0, pointerEvents: 'none', zIndex: -1}});
