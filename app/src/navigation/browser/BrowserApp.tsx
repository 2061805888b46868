import {memo, useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLanguage} from '../../services/language';
import {COLUMN_WIDTH, makeStyles} from '../../styles/theme';
import {ScreenHost} from '../ScreenHost';
import type {Entry} from '../types';
import {BrowserTopBar} from './BrowserTopBar';
import {commands, useShown} from './stacks';
import {TabBar} from './TabBar';

/** A covered screen keeps its layout, so its scroll position and typed text survive as on a phone. */
const Layer = memo(function Layer({entry, visible}: {entry: Entry; visible: boolean}): ReactNode {
    const layer = useRef<HTMLDivElement>(null);
    useEffect(() => {
        if (visible && !layer.current?.contains(document.activeElement)) {
            layer.current?.focus();
        }
    }, [visible]);
    return (
        <div ref={layer} className="screen" tabIndex={-1} inert={!visible}>
            <ScreenHost entry={entry} visible={visible} onBack={() => commands.back(entry.id)} Bar={BrowserTopBar} />
        </div>
    );
});

export function BrowserApp(): ReactNode {
    const styles = useStyles();
    const language = useLanguage();
    const {alone, tab, stacks} = useShown();
    useEffect(() => {
        document.documentElement.lang = language;
    }, [language]);

    const top = alone ?? stacks[tab]?.at(-1);
    return (
        <View style={styles.page}>
            <View style={styles.column}>
                {/* First for the keyboard, which would never get past an endless list. */}
                {top && !alone && <TabBar current={tab} />}
                <View role="main" style={styles.main}>
                    {(alone ? [alone] : Object.values(stacks).flat()).map(entry => (
                        <Layer key={entry.id} entry={entry} visible={entry === top} />
                    ))}
                </View>
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    page: {flex: 1, alignItems: 'center', backgroundColor: colors.canvas},
    column: {flex: 1, flexDirection: 'column-reverse', width: '100%', maxWidth: COLUMN_WIDTH},
    main: {flex: 1, overflow: 'hidden'},
}));
