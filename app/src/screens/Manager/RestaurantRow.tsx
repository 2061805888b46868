import {addDays} from '@dailymenu/core/parisTime';
import {formatAddress} from '@dailymenu/core/texts/address';
import {isPublic} from '@dailymenu/core/visibility';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {BillOfFare} from '../../components/menus/BillOfFare';
import {RestaurantLine} from '../../components/menus/RestaurantLine';
import {ShareButton} from '../../components/sharing/ShareButtons';
import {StatusLabel} from '../../components/StatusLabel';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {usePlannedMenus} from '../../queries/manager';
import type {KnownRestaurant} from '../../queries/restaurant';
import {useToday} from '../../services/clock';
import {useLanguage} from '../../services/language';
import {GUTTER, makeStyles} from '../../styles/theme';
import {DayTiles} from './DayTiles';
import {menuDraftKey, useDrafts} from './drafts';
import {MenuStatus} from './MenuStatus';
import {awaitsMenu} from './plannedDays';

const WEEK = [1, 2, 3, 4, 5, 6, 7];

/** Showing them also keeps these menus on the device, for the editor to open offline. */
function ComingDays({restaurant}: Pick<KnownRestaurant, 'restaurant'>): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const {id, name} = restaurant;
    return (
        <DayTiles
            label={t('manager.dashboard.comingDays', {name})}
            restaurant={restaurant}
            planned={usePlannedMenus(id).data}
            dates={WEEK.map(days => addDays(today, days))}
            onPress={date => navigation.push('Manager/Menu', {restaurantId: id, date})}
        />
    );
}

/** A restaurant on the dashboard: its name leads to its editor, and its button to today's menu. */
export function RestaurantRow({restaurant, menu}: KnownRestaurant): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const {id, name, closed} = restaurant;
    const today = useToday();
    const draftKey = menuDraftKey(id, today);
    const unsent = useDrafts(drafts => draftKey in drafts);
    const step = menu && menu.status !== 'draft' ? 'change' : menu || unsent ? 'finish' : 'post';
    const action = t(`manager.dashboard.${step}`);
    return (
        <View testID="restaurant" style={styles.row}>
            <Touchable
                aria-label={t('manager.dashboard.edit', {name})}
                onPress={() => navigation.push('Manager/Restaurant', {id})}
                style={styles.head}>
                <RestaurantLine
                    restaurant={restaurant}
                    size={44}
                    detail={formatAddress(restaurant.address, useLanguage())}
                />
                <Icon name="chevron-right" size={13} />
            </Touchable>
            <View style={styles.body}>
                <View style={styles.labels}>
                    {restaurant.status === 'hidden' && <StatusLabel tone="error" label={t('detail.labels.hidden')} />}
                    {closed ? (
                        <StatusLabel label={t('detail.labels.closed')} />
                    ) : (
                        <MenuStatus restaurant={restaurant} date={today} menu={menu} />
                    )}
                    {unsent && <StatusLabel tone="warning" label={t('manager.status.unsent')} />}
                    {restaurant.defaulted.length > 0 && (
                        <StatusLabel tone="info" label={t('manager.dashboard.toConfirm')} />
                    )}
                    {menu && menu.likeCount > 0 && (
                        <StatusLabel label={t('manager.dashboard.likes', {count: menu.likeCount})} />
                    )}
                </View>
                {!closed && menu && <BillOfFare menu={menu} />}
                {!closed && (
                    <View style={styles.actions}>
                        <Button
                            variant={unsent || awaitsMenu(restaurant, today, menu ?? null) ? 'primary' : 'secondary'}
                            style={styles.action}
                            label={action}
                            aria-label={t('manager.dashboard.actionFor', {action, name})}
                            onPress={() => navigation.push('Manager/Menu', {restaurantId: id})}
                        />
                        {menu && isPublic(restaurant, menu) && <ShareButton restaurant={restaurant} menu={menu} />}
                    </View>
                )}
                {!closed && restaurant.claimed && <ComingDays restaurant={restaurant} />}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
    head: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, paddingBottom: 12},
    body: {gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
    actions: {flexDirection: 'row', gap: 8},
    action: {flex: 1},
    labels: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
}));
