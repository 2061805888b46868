import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {formatAddress} from '@dailymenu/core/texts/address';
import {RestaurantLine} from '../../components/menus/RestaurantLine';
import {dishAndPrice} from '../../components/sharing/messages';
import type {Card} from '../../queries/latestCards';
import {useLanguage} from '../../services/language';
import {useWhyNoMenu} from '../Restaurant/useWhyNoMenu';

/** A restaurant over its main courses and price on `date`. While those are not known, over its address. */
export function PlaceSummary({restaurant, menu, date}: Card & {date: string}): ReactNode {
    const whyNoMenu = useWhyNoMenu();
    const language = useLanguage();
    const detail =
        menu === undefined && servesLunchOn(restaurant, date, false)
            ? formatAddress(restaurant.address, language)
            : (dishAndPrice(menu ?? null) ?? whyNoMenu(restaurant, true, date));
    return (
        <View style={styles.place}>
            <RestaurantLine restaurant={restaurant} size={44} detail={detail} />
        </View>
    );
}

const styles = StyleSheet.create({place: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12}});
