import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {useSearch} from '../../queries/search';
import {GUTTER} from '../../styles/theme';
import {LocationPrompt} from '../Location/LocationPrompt';
import {PostMenuRow} from '../Manager/PostMenuRow';
import {TodaysLunch} from '../Sharing/TodaysLunch';
import {Results} from './Results';

export default function List(): ReactNode {
    const {t} = useTranslation();
    // A tapped chip is drawn first, and its results after.
    const search = useDeferredValue(useSearch());
    if (search) {
        return <Results search={search} />;
    }
    return (
        <>
            <Text variant="dish" heading={1} style={styles.title}>
                {t('common.tabs.nearby')}
            </Text>
            <PostMenuRow />
            <TodaysLunch />
            <LocationPrompt />
        </>
    );
}

const styles = StyleSheet.create({title: {paddingHorizontal: GUTTER, paddingVertical: 14}});
