import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import type {Form} from '../../../components/forms/useForm';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../components/useFormat';
import {usePastDishes} from '../../../queries/manager';
import {GUTTER} from '../../../styles/theme';
import {CoursesField} from './CoursesField';
import type {Copying} from './useCopying';
import {usePasting} from './usePasting';
import type {MenuValues} from './values';

interface Props {
    restaurantId: string;
    form: Form<MenuValues>;
    copying: Copying;
    /** Enter was pressed on the last dish. */
    onEnd: () => void;
}

/** The dishes, under the ways to fill them in at once. */
export function DishesSection({restaurantId, form, copying, onEnd}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const pastDishes = usePastDishes(restaurantId);
    const {paste, outcome, forget} = usePasting(form, pastDishes);
    const {copiedFrom} = copying;

    function copy(): void {
        forget();
        copying.copyPrevious();
    }

    return (
        <>
            <Button
                variant="secondary"
                icon="clone"
                label={t('manager.menu.copy')}
                busy={copying.busy}
                onPress={copy}
            />
            {outcome ? (
                <View style={styles.fullWidth}>
                    <Banner
                        tone="info"
                        message={outcome.message}
                        action={outcome.undo && {label: t('common.undo'), onPress: outcome.undo}}
                    />
                </View>
            ) : (
                <Text role="status" variant="subtitle" color={copiedFrom ? 'info' : 'muted'} centred>
                    {copiedFrom ? t('manager.menu.copied', {date: format.date(copiedFrom)}) : t('manager.paste.hint')}
                </Text>
            )}
            <CoursesField pastDishes={pastDishes} isCopy={Boolean(copiedFrom)} onPaste={paste} onEnd={onEnd} />
        </>
    );
}

const styles = StyleSheet.create({fullWidth: {marginHorizontal: -GUTTER}});
