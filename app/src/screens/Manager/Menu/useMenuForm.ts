import {menuInputSchema, type Menu, type MenuInput} from '@dailymenu/core/api/menus';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm, type Form} from '../../../components/forms/useForm';
import {useFormat} from '../../../components/useFormat';
import {useNavigation} from '../../../navigation/useNavigation';
import {saveMenu} from '../../../queries/manager';
import {isTransient, messageOf} from '../../../services/apiError';
import {useToday} from '../../../services/clock';
import {useLanguage} from '../../../services/language';
import {showToast} from '../../../services/toast';
import {dropDraft, leftoverDates, menuDraftKey, readDraft, useDrafts} from '../drafts';
import {useDraft, type Draft} from '../useDraft';
import {usePriceQuestion} from './usePriceQuestion';
import {menuFields, menuValues, type MenuValues} from './values';

interface MenuForm {
    /** Submitting it publishes. */
    form: Form<MenuValues>;
    draft: Draft<MenuValues>;
    saveDraft(): Promise<void>;
}

export function useMenuForm(restaurantId: string, date: string, menu: Menu | null | undefined): MenuForm {
    const {t} = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const today = useToday();
    const key = menuDraftKey(restaurantId, date);
    const saved = menuValues(menu, useLanguage());
    const confirmPrices = usePriceQuestion();
    // That of the last attempt, whose rules the errors follow.
    const status = useRef<MenuInput['status']>('published');

    async function send(input: MenuInput): Promise<void> {
        if (!(await confirmPrices(input))) {
            return;
        }
        const sent = await saveMenu(date, input);
        draft.markSent(form.values);
        if (date === today) {
            leftoverDates(useDrafts.getState(), restaurantId, today).forEach(day =>
                dropDraft(menuDraftKey(restaurantId, day)),
            );
        }
        showToast(t(`manager.menu.done.${sent.status}`, {date: format.date(date)}));
        navigation.back();
    }

    const form: Form<MenuValues> = useForm({
        schema: menuInputSchema,
        initialValues: {...saved, ...readDraft<MenuValues>(key)},
        toInput: values => ({...menuFields(values), restaurantId, status: status.current}),
        onSubmit: input =>
            send(input).catch(error => {
                // The form's own "Try again" would publish it.
                if (input.status !== 'draft' || !isTransient(error)) {
                    throw error;
                }
                showToast(t('manager.draft.kept', {reason: messageOf(error)}));
            }),
    });
    const draft = useDraft(key, form, saved);

    async function submitAs(wanted: MenuInput['status']): Promise<void> {
        if (!form.isSubmitting) {
            status.current = wanted;
            await form.submitForm();
        }
    }

    return {form: {...form, submitForm: () => submitAs('published')}, draft, saveDraft: () => submitAs('draft')};
}
