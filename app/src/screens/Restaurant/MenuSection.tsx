import type {Menu} from '@dailymenu/core/api/menus';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {isPublic} from '@dailymenu/core/visibility';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LikeButton} from '../../components/menus/SaveButtons';
import {ServiceNotice} from '../../components/menus/ServiceNotice';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton} from '../../components/Skeleton';
import {StatusLabel} from '../../components/StatusLabel';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {useToday} from '../../services/clock';
import {GUTTER} from '../../styles/theme';
import {FullMenu} from './FullMenu';
import {useWhyNoMenu} from './useWhyNoMenu';

interface Props {
    restaurant: Restaurant;
    menu: Menu | null | undefined;
    date: string;
    loading?: boolean;
}

const isOnOffer = (restaurant: Restaurant, menu: Menu): boolean => menu.status === 'published' && isPublic(restaurant);

function Posted({restaurant, menu}: {restaurant: Restaurant; menu: Menu}): ReactNode {
    const {t} = useTranslation();
    return (
        <View style={styles.body}>
            {menu.status !== 'published' && (
                <StatusLabel
                    label={t(`detail.labels.${menu.status}`)}
                    tone={menu.status === 'hidden' ? 'error' : undefined}
                />
            )}
            <FullMenu menu={menu} />
            {isOnOffer(restaurant, menu) && <ServiceNotice restaurant={restaurant} date={menu.date} />}
        </View>
    );
}

function Missing({restaurant, menu, date, loading}: Props): ReactNode {
    const whyNoMenu = useWhyNoMenu();
    if (menu === undefined && loading) {
        return <Skeleton rows={1} />;
    }
    return (
        <Text color="muted" style={styles.body}>
            {whyNoMenu(restaurant, menu === null, date)}
        </Text>
    );
}

export function MenuSection({date, ...props}: Props): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const {restaurant, menu} = props;
    const day = menu?.date ?? date;
    return (
        <>
            <SectionHeader
                title={day === useToday() ? t('detail.todaysMenu') : t('detail.menuOf', {date: format.date(day)})}
                end={menu && isOnOffer(restaurant, menu) && <LikeButton menu={menu} restaurant={restaurant} />}
            />
            {menu ? <Posted restaurant={restaurant} menu={menu} /> : <Missing date={date} {...props} />}
        </>
    );
}

const styles = StyleSheet.create({
    body: {padding: GUTTER, gap: 8},
});
