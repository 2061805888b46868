import {useImperativeHandle, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withSpring, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {StatusLabel} from '../../components/StatusLabel';
import {GUTTER} from '../../styles/theme';

/** How far a card must go, counting where its speed would take it in the next moment. */
const SWIPE_PT = 100;
const THROW_S = 0.1;
const LEAVE_MS = 180;
const DEGREES_PER_PT = 0.04;

interface Props {
    name: string;
    children: ReactNode;
    /** Only the top card can be dragged. */
    active: boolean;
    onRight: () => void;
    /** Called once the card has left. */
    onLeft: () => void;
    ref?: Ref<{skip: () => void}>;
}

/** A card that leaves by the left, and comes back from the right. */
export function SwipeCard({name, children, active, onRight, onLeft, ref}: Props): ReactNode {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();
    const x = useSharedValue(0);

    const leave = (): void => {
        'worklet';
        x.set(withTiming(-1.2 * width, {duration: LEAVE_MS}, done => done && scheduleOnRN(onLeft)));
    };
    useImperativeHandle(ref, () => ({skip: leave}));

    const drag = Gesture.Pan()
        .withTestId(name)
        .enabled(active)
        .activeOffsetX([-10, 10])
        .failOffsetY([-20, 20])
        .onUpdate(({translationX}) => x.set(translationX))
        .onEnd(({translationX, velocityX}, completed) => {
            const reach = completed ? translationX + velocityX * THROW_S : 0;
            if (reach < -SWIPE_PT) {
                leave();
                return;
            }
            x.set(withSpring(0));
            if (reach > SWIPE_PT) {
                scheduleOnRN(onRight);
            }
        });

    const moved = useAnimatedStyle(() => ({
        transform: [{translateX: x.get()}, {rotate: `${x.get() * DEGREES_PER_PT}deg`}],
    }));
    const goingRight = useAnimatedStyle(() => ({opacity: Math.max(0, x.get() / SWIPE_PT)}));
    const goingLeft = useAnimatedStyle(() => ({opacity: Math.max(0, -x.get() / SWIPE_PT)}));

    return (
        <GestureDetector gesture={drag} touchAction="pan-y">
            <Animated.View
                aria-hidden={!active}
                testID={active ? 'top-card' : undefined}
                style={[StyleSheet.absoluteFill, moved]}>
                {children}
                <Animated.View aria-hidden style={[styles.stamp, {left: GUTTER}, goingRight]}>
                    <StatusLabel tone="success" label={t('match.open')} />
                </Animated.View>
                <Animated.View aria-hidden style={[styles.stamp, {right: GUTTER}, goingLeft]}>
                    <StatusLabel tone="error" label={t('match.next')} />
                </Animated.View>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    stamp: {position: 'absolute', top: GUTTER, margin: 8, transform: [{scale: 1.5}], pointerEvents: 'none'},
});
