import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {takesBookings} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNavigation} from '../../navigation/useNavigation';
import {ifOnline} from '../../services/ifOnline';
import {dial} from '../../services/otherApps';
import {LIMITED_SCALE, RADIUS, useColors} from '../../styles/theme';

interface ActionProps {
    icon: IconName;
    label: string;
    main?: boolean;
    onPress: () => void;
}

/** Its icon is above its label, so that three fit on the narrowest phone. */
function Action({icon, label, main, onPress}: ActionProps): ReactNode {
    const backgroundColor = useColors()[main ? 'primary' : 'primaryTint'];
    const ink = main ? 'onPrimary' : 'primary';
    return (
        <Touchable feedback="dim" onPress={onPress} style={[styles.action, {backgroundColor}]}>
            <Icon name={icon} size={16} color={ink} />
            <Text variant="caption" color={ink} centred maxFontSizeMultiplier={LIMITED_SCALE} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

/** `date` is the day of the menu on screen, which the forms start on. */
export function ActionBar({restaurant, date}: {restaurant: Restaurant; date?: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {id: restaurantId, phone} = restaurant;
    return (
        <View style={styles.bar}>
            {phone && <Action icon="phone" label={t('detail.call')} onPress={() => dial(phone)} />}
            {takesBookings(restaurant) && (
                <Action
                    icon="calendar-check"
                    label={t('detail.book')}
                    onPress={ifOnline(() => navigation.push('Bookings/Request', {restaurantId, date}))}
                />
            )}
            <Action
                main
                icon="user-plus"
                label={t('detail.invite')}
                onPress={ifOnline(() => navigation.push('Sharing/Invite', {restaurantId, date}))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 8},
    action: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 8,
        paddingVertical: 8,
        borderRadius: RADIUS,
    },
    label: {fontWeight: '600'},
});
