import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {bookingDates} from '@dailymenu/core/bookings';
import {isPublic} from '@dailymenu/core/visibility';
import {useTranslation} from 'react-i18next';
import {shareRestaurant} from '../../../components/sharing/messages';
import {useFormat} from '../../../components/useFormat';
import {openScreen} from '../../../navigation/useNavigation';
import type {PlannedMenus} from '../../../queries/manager';
import {serverNow, useToday} from '../../../services/clock';
import {showToast} from '../../../services/toast';
import {awaitsMenu, menuOn} from '../plannedDays';

/** Says that a menu is saved. A published one can be shared, and one for a later day leads on to the next open day. */
export function useAnnouncing(restaurant: Restaurant, planned: PlannedMenus | undefined): (menu: Menu) => void {
    const {t} = useTranslation();
    const format = useFormat();
    const today = useToday();
    return menu => {
        const share = {label: t('manager.menu.share'), onPress: () => shareRestaurant(restaurant, menu)};
        showToast(
            t(`manager.menu.done.${menu.status}`, {date: format.date(menu.date)}),
            isPublic(restaurant, menu) ? share : undefined,
        );
        const next = bookingDates(serverNow()).find(
            date => date > menu.date && awaitsMenu(restaurant, date, menuOn(planned, date)),
        );
        if (next && menu.status === 'published' && menu.date > today) {
            showToast(t('manager.menu.next', {date: format.date(next)}), {
                label: t('manager.menu.postNext'),
                onPress: () => openScreen('Manager/Menu', {restaurantId: restaurant.id, date: next}),
            });
        }
    };
}
