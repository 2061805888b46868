import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {OfflineBanner} from '../../components/OfflineBanner';
import {confirm} from '../../services/dialog';
import {GUTTER} from '../../styles/theme';
import type {Draft} from './useDraft';

/** The top of an editor: what becomes of its draft, its own `banners`, then its fields. */
export function EditorBody({
    draft,
    banners,
    children,
}: {
    draft: Omit<Draft<unknown>, 'markSent'>;
    banners: ReactNode;
    children: ReactNode;
}): ReactNode {
    const {t} = useTranslation();
    const label = t('manager.draft.discard');

    async function discard(): Promise<void> {
        if (await confirm({title: t('manager.draft.discardTitle'), label, destructive: true})) {
            draft.discard();
        }
    }

    return (
        <>
            <OfflineBanner message={t('manager.draft.offline')} />
            {draft.restored && (
                <Banner tone="info" message={t('manager.draft.restored')} action={{label, onPress: discard}} />
            )}
            {banners}
            <View key={draft.discards} style={styles.fields}>
                {children}
            </View>
        </>
    );
}

const styles = StyleSheet.create({fields: {padding: GUTTER, gap: 20}});
