import {useRef, useState, type ReactNode, type TouchEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type RefreshControlProps} from 'react-native';
import {useColors} from '../styles/theme';
import {Icon} from './Icon';

/** How far the list must come down, at half the finger's pace. */
const ENOUGH = 48;

/** react-native-web's RefreshControl does nothing. A scroll view puts itself inside this one. */
export function PullToRefresh({refreshing, onRefresh, children}: RefreshControlProps): ReactNode {
    const {t} = useTranslation();
    const colors = useColors();
    const start = useRef<{x: number; y: number}>(undefined);
    const [pulled, setPulled] = useState(0);

    function begin({currentTarget, touches}: TouchEvent): void {
        const atTop = (currentTarget.lastElementChild?.scrollTop ?? 0) <= 0;
        start.current =
            atTop && touches.length === 1 ? {x: touches.item(0).clientX, y: touches.item(0).clientY} : undefined;
    }

    function follow({touches}: TouchEvent): void {
        if (!start.current) {
            return;
        }
        const down = touches.item(0).clientY - start.current.y;
        if (down < Math.abs(touches.item(0).clientX - start.current.x)) {
            // A scroll, or a swipe along a row.
            letGo();
        } else {
            setPulled(Math.min(down / 2, ENOUGH));
        }
    }

    function letGo(): void {
        start.current = undefined;
        setPulled(0);
    }

    function finish(): void {
        letGo();
        if (pulled === ENOUGH) {
            onRefresh?.();
        }
    }

    return (
        <div className="pullable" onTouchStart={begin} onTouchMove={follow} onTouchEnd={finish} onTouchCancel={letGo}>
            <div className="pull" style={{height: refreshing ? ENOUGH : pulled}}>
                {refreshing && <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />}
                {!refreshing && pulled > 0 && (
                    <Icon name={pulled === ENOUGH ? 'arrows-rotate' : 'arrow-down'} color="primary" />
                )}
            </div>
            {children}
        </div>
    );
}
