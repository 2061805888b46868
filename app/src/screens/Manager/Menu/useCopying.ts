import {useMutation, type UseQueryResult} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Form} from '../../../components/forms/useForm';
import {useFormat} from '../../../components/useFormat';
import type {PlannedMenus} from '../../../queries/manager';
import {noAnswer} from '../../../services/apiError';
import {useToday} from '../../../services/clock';
import {confirm} from '../../../services/dialog';
import {useLanguage} from '../../../services/language';
import {isOnline} from '../../../services/online';
import {showToast} from '../../../services/toast';
import {dropDraft, leftoverDates, menuDraftKey, readDraft, useDrafts} from '../drafts';
import {latestPublishedBefore, menuOn} from '../plannedDays';
import {hasDishes, menuValues, type MenuValues} from './values';

export interface Copying {
    /** The day that the form was last filled from. */
    copiedFrom?: string;
    busy: boolean;
    copyPrevious(): void;
    /** The latest past day whose menu was typed and never sent. */
    leftover?: string;
    takeLeftover(date: string): Promise<void>;
}

/** Fills the form of `date` from an earlier day. */
export function useCopying(
    restaurantId: string,
    date: string,
    form: Form<MenuValues>,
    planned: UseQueryResult<PlannedMenus>,
): Copying {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const today = useToday();
    const [copiedFrom, setCopiedFrom] = useState<string>();
    const leftover = useDrafts(drafts => leftoverDates(drafts, restaurantId, today).at(-1));
    // Typing goes on while the earlier menu is fetched.
    const typed = useRef(form.values);
    typed.current = form.values;

    async function fillFrom(day: string, source: MenuValues): Promise<boolean> {
        const agreed =
            !(hasDishes(typed.current) || readDraft(menuDraftKey(restaurantId, date))) ||
            (await confirm({
                title: t('manager.menu.replaceTitle'),
                message: t('manager.menu.replaceMessage', {date: format.date(day)}),
                label: t('manager.menu.replace'),
                destructive: true,
            }));
        if (agreed) {
            void form.setValues(source);
            setCopiedFrom(day);
        }
        return agreed;
    }

    /** What the device kept may be days old, so it serves only when the server cannot be asked. */
    async function latestKnown(): Promise<PlannedMenus> {
        const isFresh = planned.isFetchedAfterMount && planned.isSuccess;
        const {data, error} = isFresh || !isOnline() ? planned : await planned.refetch({cancelRefetch: false});
        if (!data) {
            throw error ?? noAnswer('offline');
        }
        return data;
    }

    const copy = useMutation({
        async mutationFn() {
            const menu = latestPublishedBefore(await latestKnown(), date);
            return menu ? fillFrom(menu.date, menuValues(menu, language)) : showToast(t('manager.menu.nothingToCopy'));
        },
    });

    async function takeLeftover(day: string): Promise<void> {
        const key = menuDraftKey(restaurantId, day);
        const saved = menuValues(menuOn(planned.data, day), language, latestPublishedBefore(planned.data, day));
        if (await fillFrom(day, {...saved, ...readDraft<MenuValues>(key)})) {
            dropDraft(key);
        }
    }

    return {
        copiedFrom: hasDishes(form.values) ? copiedFrom : undefined,
        busy: copy.isPending,
        copyPrevious: () => copy.mutate(),
        leftover,
        takeLeftover,
    };
}
