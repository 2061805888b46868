import {menuInputSchema, type Menu, type MenuInput} from '@dailymenu/core/api/menus';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm, type Form} from '../../../components/forms/useForm';
import {useNavigation} from '../../../navigation/useNavigation';
import {saveMenu} from '../../../queries/manager';
import {isTransient, messageOf} from '../../../services/apiError';
import {useToday} from '../../../services/clock';
import {showToast} from '../../../services/toast';
import {dropDraft, leftoverDates, menuDraftKey, readDraft, useDrafts} from '../drafts';
import {useDraft, type Draft} from '../useDraft';
import {usePriceQuestion} from './usePriceQuestion';
import {menuFields, type MenuValues} from './values';

interface MenuForm {
    /** Submitting it publishes. */
    form: Form<MenuValues>;
    draft: Draft<MenuValues>;
    saveDraft(): Promise<void>;
}

export function useMenuForm(
    restaurantId: string,
    date: string,
    saved: MenuValues,
    onSaved: (menu: Menu) => void,
): MenuForm {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const key = menuDraftKey(restaurantId, date);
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
        onSaved(sent);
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
