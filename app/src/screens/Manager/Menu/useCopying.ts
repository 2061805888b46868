import type {Menu} from '@dailymenu/core/api/menus';
import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Form} from '../../../components/forms/useForm';
import {useFormat} from '../../../components/useFormat';
import {fetchDayMenus} from '../../../queries/manager';
import {useToday} from '../../../services/clock';
import {confirm} from '../../../services/dialog';
import {useLanguage} from '../../../services/language';
import {showToast} from '../../../services/toast';
import {dropDraft, leftoverDates, menuDraftKey, readDraft, useDrafts} from '../drafts';
import {isBlank, menuValues, type MenuValues} from './values';

interface Copying {
    /** The day that the form was last filled from. */
    copiedFrom?: string;
    busy: boolean;
    copyPrevious(): void;
    /** The latest past day whose menu was typed and never sent. */
    leftover?: string;
    takeLeftover(date: string): Promise<void>;
}

/** Fills the form from an earlier day. `previous` is undefined until the server has said. */
export function useCopying(restaurantId: string, form: Form<MenuValues>, previous: Menu | null | undefined): Copying {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const today = useToday();
    const [copiedFrom, setCopiedFrom] = useState<string>();
    const leftover = useDrafts(drafts => leftoverDates(drafts, restaurantId, today).at(-1));
    // Typing goes on while the earlier menu is fetched.
    const typed = useRef(form.values);
    typed.current = form.values;
    const {date} = form.values;

    async function fillFrom(source: MenuValues): Promise<boolean> {
        const agreed =
            isBlank(typed.current) ||
            (await confirm({
                title: t('manager.menu.replaceTitle'),
                message: t('manager.menu.replaceMessage', {date: format.date(source.date)}),
                label: t('manager.menu.replace'),
                destructive: true,
            }));
        if (agreed) {
            void form.setValues({...source, date});
            setCopiedFrom(source.date);
        }
        return agreed;
    }

    const copy = useMutation({
        async mutationFn() {
            const menu = previous ?? (await fetchDayMenus(restaurantId, date)).previous;
            return menu ? fillFrom(menuValues(menu, menu.date, language)) : showToast(t('manager.menu.nothingToCopy'));
        },
    });

    async function takeLeftover(day: string): Promise<void> {
        const key = menuDraftKey(restaurantId, day);
        const source = readDraft<MenuValues>(key);
        if (source && (await fillFrom(source))) {
            dropDraft(key);
        }
    }

    return {copiedFrom, busy: copy.isPending, copyPrevious: () => copy.mutate(), leftover, takeLeftover};
}
