import {useDeferredValue, useEffect, useMemo, useState, type ComponentType, type ReactNode} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../components/Button';
import {DialogHost} from '../components/DialogHost';
import {EmptyState} from '../components/EmptyState';
import {Skeleton} from '../components/Skeleton';
import {ToastHost} from '../components/ToastHost';
import {reportCrash} from '../services/crashReports';
import {useOnline} from '../services/online';
import {makeStyles} from '../styles/theme';
import {loadedScreens, loadScreen} from './loadScreen';
import {ScreenContext, VisibleContext} from './screenContext';
import {definitionOf, type Route} from './screens';
import type {Entry, TopBar} from './types';

const NOTICEABLE_MS = 200;

/** For a screen that a slow network holds up. One that comes at once shows no flash. */
function LateSkeleton(): ReactNode {
    const [late, setLate] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setLate(true), NOTICEABLE_MS);
        return () => clearTimeout(timer);
    }, []);
    return late && <Skeleton />;
}

/** Not React.lazy: Suspense holds a loaded screen back for 300 ms, and remembers a failed load for good. */
function LazyScreen({name, params}: Route): ReactNode {
    const {showBoundary} = useErrorBoundary();
    const [Component, setComponent] = useState(() => loadedScreens.get(name));
    useEffect(() => {
        loadScreen(name).then(() => setComponent(() => loadedScreens.get(name)), showBoundary);
    }, [name, showBoundary]);
    return Component ? <Component {...params} /> : <LateSkeleton />;
}

function Crashed({onRetry, onBack}: {onRetry: () => void; onBack?: () => void}): ReactNode {
    const {t} = useTranslation();
    return (
        <EmptyState icon="triangle-exclamation" title={t(useOnline() ? 'common.unexpected' : 'common.offline')}>
            <Button label={t('common.retry')} onPress={onRetry} />
            {onBack && <Button variant="plain" label={t('common.goBack')} onPress={onBack} />}
        </EmptyState>
    );
}

interface Props {
    entry: Entry;
    visible: boolean;
    onBack: () => void;
    /** Draws the top bar in the browser; sets the native one on the phone. */
    Bar: ComponentType<TopBar & {entry: Entry; visible: boolean}>;
}

/** What surrounds every screen on both platforms. */
export function ScreenHost({entry, visible, onBack, Bar}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const [{title, buttons}, setTopBar] = useState<Partial<TopBar>>({});
    // The screen that a tap opens is drawn before the one that it covers hears of it.
    const knownVisible = useDeferredValue(visible);
    const context = useMemo(() => ({id: entry.id, setTopBar}), [entry.id]);
    const screen = useMemo(() => <LazyScreen name={entry.name} params={entry.params} />, [entry.name, entry.params]);
    return (
        <View style={styles.host}>
            <Bar
                entry={entry}
                visible={visible}
                title={title ?? t(definitionOf(entry.name).title)}
                buttons={buttons ?? NO_BUTTONS}
            />
            <ScreenContext value={context}>
                <VisibleContext value={knownVisible}>
                    <ErrorBoundary
                        onError={reportCrash}
                        fallbackRender={({resetErrorBoundary}) => (
                            <Crashed onRetry={resetErrorBoundary} onBack={entry.isRoot ? undefined : onBack} />
                        )}>
                        {screen}
                    </ErrorBoundary>
                </VisibleContext>
            </ScreenContext>
            {visible && <ToastHost />}
            {visible && <DialogHost />}
        </View>
    );
}

const NO_BUTTONS: TopBar['buttons'] = [];

const useStyles = makeStyles(({colors}) => ({host: {flex: 1, backgroundColor: colors.background}}));
