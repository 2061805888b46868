import type {Menu} from '@dailymenu/core/api/menus';
import {bookingDates} from '@dailymenu/core/bookings';
import {isPublic} from '@dailymenu/core/visibility';
import {useMutation} from '@tanstack/react-query';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../components/useFormat';
import {usePlannedMenus, withdrawMenu} from '../../../queries/manager';
import type {KnownRestaurant} from '../../../queries/restaurant';
import {useNow, useToday} from '../../../services/clock';
import {choose, confirm} from '../../../services/dialog';
import {ifOnline} from '../../../services/ifOnline';
import {useLanguage} from '../../../services/language';
import {showToast} from '../../../services/toast';
import {DayTiles} from '../DayTiles';
import {keepDraft, menuDraftKey, readDraft} from '../drafts';
import {EditorBody} from '../EditorBody';
import {Owned} from '../Owned';
import {dayState, latestPublishedBefore, menuOn} from '../plannedDays';
import {DishesSection} from './DishesSection';
import {PriceFields} from './PriceFields';
import {useAnnouncing} from './useAnnouncing';
import {useCopying} from './useCopying';
import {useMenuForm} from './useMenuForm';
import {hasDishes, menuValues} from './values';

function WithdrawButton({menu}: {menu: Menu}): ReactNode {
    const {t} = useTranslation();
    const withdrawal = useMutation({mutationFn: withdrawMenu, onSuccess: () => showToast(t('manager.menu.withdrawn'))});

    async function askFirst(): Promise<void> {
        const question = {title: t('manager.menu.withdrawTitle'), message: t('manager.menu.withdrawMessage')};
        if (await confirm({...question, label: t('manager.menu.withdrawConfirm'), destructive: true})) {
            withdrawal.mutate(menu.id);
        }
    }

    return (
        <Button
            variant="destructive"
            label={t('manager.menu.withdraw')}
            busy={withdrawal.isPending}
            onPress={ifOnline(askFirst)}
        />
    );
}

interface DayProps {
    known: KnownRestaurant;
    date: string;
    onDateChange: (date: string) => void;
}

function DayEditor({known: {restaurant, menu: todays}, date, onDateChange}: DayProps): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const planned = usePlannedMenus(restaurant.id);
    const known = menuOn(planned.data, date);
    const menu = known === undefined && todays?.date === date ? todays : known;
    const previous = latestPublishedBefore(planned.data, date);
    const saved = menuValues(menu, useLanguage(), previous);
    const {form, draft, saveDraft} = useMenuForm(restaurant.id, date, saved, useAnnouncing(restaurant, planned.data));
    const copying = useCopying(restaurant.id, date, form, planned);
    const {leftover} = copying;
    const priceInput = useRef<TextInput>(null);
    const pricesFrom = !menu && form.values.price === saved.price ? previous?.date : undefined;
    const isOut = Boolean(menu && menu.status !== 'draft');

    /** Each day has its own menu, but one that was typed before the day was chosen can come along. */
    async function changeDay(next: string): Promise<void> {
        const nextKey = menuDraftKey(restaurant.id, next);
        const there = menuOn(planned.data, next);
        if (next !== date && draft.unsent && hasDishes(form.values) && !readDraft(nextKey)) {
            const day = format.date(next);
            const choice = await choose({
                title: t('manager.menu.moveTitle'),
                message:
                    there === null
                        ? undefined
                        : t(there ? 'manager.menu.taken' : 'manager.menu.notLoaded', {date: day}),
                choices: [
                    {value: 'keep', label: t('manager.menu.keep', {date: format.date(date)})},
                    {
                        value: 'move',
                        label: t(there ? 'manager.menu.moveOver' : 'manager.menu.move', {date: day}),
                        destructive: there !== null,
                    },
                ],
            });
            if (!choice) {
                return;
            }
            if (choice === 'move') {
                keepDraft(nextKey, form.values);
                draft.markSent(form.values);
            }
        }
        onDateChange(next);
    }

    const banners = (
        <>
            {menu?.status === 'hidden' && <Banner tone="warning" message={t('manager.menu.isHidden')} />}
            {!isPublic(restaurant) && <Banner tone="warning" message={t('manager.menu.restaurantUnseen')} />}
            {menu === undefined && !planned.isFetching && (
                <Banner tone="warning" message={t('manager.menu.notLoaded')} />
            )}
            {dayState(restaurant, date, menu) === 'closed' && (
                <Banner tone="info" message={t('manager.menu.closedDay')} />
            )}
            {leftover && (
                <Banner
                    tone="info"
                    message={t('manager.menu.leftover', {date: format.date(leftover)})}
                    action={{label: t('manager.draft.use'), onPress: () => copying.takeLeftover(leftover)}}
                />
            )}
        </>
    );

    return (
        <FormScreen form={form} padded={false} submitLabel={t(`manager.menu.${isOut ? 'publishChanges' : 'publish'}`)}>
            <EditorBody draft={draft} banners={banners}>
                <View style={styles.top}>
                    <Text variant="dish" heading={2}>
                        {restaurant.name}
                    </Text>
                    <DayTiles
                        label={t('bookings.request.day')}
                        restaurant={restaurant}
                        planned={planned.data}
                        dates={bookingDates(useNow())}
                        selected={date}
                        onPress={changeDay}
                    />
                    <DishesSection
                        restaurantId={restaurant.id}
                        form={form}
                        copying={copying}
                        onEnd={() => priceInput.current?.focus()}
                    />
                </View>
                <PriceFields
                    ref={priceInput}
                    hint={pricesFrom && t('manager.menu.lastPrices', {date: format.date(pricesFrom)})}
                />
                {!isOut && <Button variant="secondary" label={t('manager.menu.saveDraft')} onPress={saveDraft} />}
                {menu?.status === 'published' && <WithdrawButton menu={menu} />}
            </EditorBody>
        </FormScreen>
    );
}

export default function Editor({restaurantId, date: asked = ''}: {restaurantId: string; date?: string}): ReactNode {
    const today = useToday();
    const dates = bookingDates(useNow());
    const [chosen, setChosen] = useState(asked);
    // At midnight the editor moves on, and offers what was typed as a leftover.
    const date = dates.includes(chosen) ? chosen : today;
    return (
        <Owned id={restaurantId}>
            {known => <DayEditor key={date} known={known} date={date} onDateChange={setChosen} />}
        </Owned>
    );
}

const styles = StyleSheet.create({top: {gap: 8}});
