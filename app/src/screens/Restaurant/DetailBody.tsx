import type {ReportInput} from '@dailymenu/core/api/moderation';
import {isPublic} from '@dailymenu/core/visibility';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Row} from '../../components/Row';
import {SampleBanner} from '../../components/SampleBanner';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {ShortlistBar} from '../../components/sharing/ShortlistBar';
import {useNavigation} from '../../navigation/useNavigation';
import {useRecordView} from '../../queries/discoveryHistory';
import type {KnownRestaurant} from '../../queries/restaurant';
import {useToday} from '../../services/clock';
import {ifOnline} from '../../services/ifOnline';
import {useUser} from '../../services/session';
import {ActionBar} from './ActionBar';
import {Heading} from './Heading';
import {MenuSection} from './MenuSection';
import {OtherDays} from './OtherDays';
import {Photos} from './Photos';
import {Practical} from './Practical';

interface Props extends KnownRestaurant {
    /** The day that `menu` is for; today by default. */
    date?: string;
    /** Whether a `menu` that is still unknown is on its way. */
    loading?: boolean;
    /** Above the photos. */
    top?: ReactNode;
    /** A banner pinned just above the footer. */
    notice: ReactNode;
    /** In place of Call, Request booking and Invite; null for no footer. */
    footer?: ReactNode;
}

/** A whole screen about a restaurant. */
export function DetailBody({
    restaurant,
    menu,
    pastMenus = [],
    upcomingMenus = [],
    date,
    loading,
    top,
    notice,
    footer,
}: Props): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const isOwner = useUser().id === restaurant.ownerId;
    useRecordView(restaurant.id);
    const hasOwnActions = footer === undefined;
    const actions = isPublic(restaurant) && <ActionBar restaurant={restaurant} date={date} />;

    function reportRow(targetType: ReportInput['targetType'], targetId: string): ReactNode {
        const open = ifOnline(() => navigation.push('Restaurant/Report', {targetType, targetId}));
        return <Row icon="flag" title={t(`detail.report.${targetType}`)} onPress={open} />;
    }

    return (
        <Screen
            notice={
                <>
                    {notice}
                    {hasOwnActions && <ShortlistBar inScreen />}
                </>
            }
            footer={hasOwnActions ? actions : footer}>
            <SampleBanner />
            {!isPublic(restaurant) && <Banner tone="warning" icon="eye-slash" message={t('detail.notPublic')} />}
            {top}
            <Photos restaurant={restaurant} />
            <Heading restaurant={restaurant} menu={menu} gathers={hasOwnActions} />
            <MenuSection restaurant={restaurant} menu={menu} date={date ?? today} loading={loading} />
            <OtherDays
                title={t('detail.comingMenus')}
                menus={upcomingMenus.filter(each => each.date !== date)}
                onOpen={each => navigation.push('Restaurant/Detail', {id: restaurant.id, date: each.date})}
            />
            <Practical restaurant={restaurant} />
            <OtherDays title={t('detail.pastMenus')} menus={pastMenus} />
            {!isOwner && (
                <>
                    <SectionHeader title={t('moderation.claim.section')} />
                    <Row
                        icon="store"
                        title={t('moderation.claim.action')}
                        subtitle={restaurant.claimed ? undefined : t('moderation.claim.why')}
                        onPress={ifOnline(() => navigation.push('Moderation/Claim', {id: restaurant.id}))}
                    />
                    <SectionHeader title={t('detail.report.title')} />
                    {menu && reportRow('menu', menu.id)}
                    {reportRow('restaurant', restaurant.id)}
                </>
            )}
        </Screen>
    );
}
