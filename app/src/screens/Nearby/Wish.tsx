import type {Search} from '@dailymenu/core/api/nearby';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {useDeferredValue, useMemo, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Button} from '../../components/Button';
import {Input} from '../../components/forms/Input';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useNavigation} from '../../navigation/useNavigation';
import {setCriteria, useListSearch, useSearch} from '../../queries/search';
import {useWishResults} from '../../queries/wishResults';
import {GUTTER, TARGET} from '../../styles/theme';
import {LocationPrompt} from '../Location/LocationPrompt';
import {WishIdeas} from './WishIdeas';
import {WishMatches} from './WishMatches';

const TYPING_PAUSE_MS = 200;

function WishSearch({search}: {search: Search}): ReactNode {
    const {t} = useTranslation();
    const {back} = useNavigation();
    const field = useRef<TextInput>(null);
    const [typed, setTyped] = useState(search.filters.text ?? '');
    const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    const wished = useMemo(() => ({...search, filters: {...search.filters, text: text || undefined}}), [search, text]);
    const {results, current} = useWishResults(useListSearch(wished));
    // Drawn between letters, never in their way.
    const shown = useDeferredValue(results);
    const count = current && text === typed.trim() ? results?.menus.total : undefined;

    function apply(): void {
        setCriteria({...search, filters: {...search.filters, text: typed}});
        back();
    }

    function clear(): void {
        setTyped('');
        field.current?.focus();
    }

    return (
        <>
            <View style={styles.field}>
                <Input
                    ref={field}
                    label={t('filters.wish')}
                    placeholder={t('filters.wishExamples')}
                    autoFocus
                    autoCorrect={false}
                    autoCapitalize="none"
                    enterKeyHint="search"
                    maxLength={MAX_LENGTH.wish}
                    value={typed}
                    onChangeText={setTyped}
                    // With no menu to list, Return leaves the restaurants and the ways out in sight.
                    onSubmitEditing={count === 0 ? undefined : apply}
                    style={styles.input}
                />
                {typed !== '' && (
                    <IconButton
                        icon="circle-xmark"
                        size={16}
                        color="muted"
                        label={t('nearby.search.clear')}
                        onPress={clear}
                        style={styles.clear}
                    />
                )}
            </View>
            <Screen
                footer={
                    count !== 0 &&
                    Boolean(typed || search.filters.text) && (
                        <Button label={count ? t('filters.show', {count}) : t('filters.apply')} onPress={apply} />
                    )
                }>
                {text === '' ? (
                    <WishIdeas search={wished} onPick={setTyped} />
                ) : shown ? (
                    <WishMatches results={shown} />
                ) : (
                    <Skeleton />
                )}
            </Screen>
        </>
    );
}

/** The search field, with what it finds as it is typed. */
export default function Wish(): ReactNode {
    const search = useSearch();
    return search ? <WishSearch search={search} /> : <LocationPrompt />;
}

const styles = StyleSheet.create({
    field: {justifyContent: 'center', marginHorizontal: GUTTER, marginVertical: 12},
    input: {paddingRight: TARGET},
    clear: {position: 'absolute', right: 2},
});
