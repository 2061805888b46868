import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {distanceM, walkMinutes} from '@dailymenu/core/distance';
import {RADIUS_KM} from '@dailymenu/core/limits';
import {formatPhone} from '@dailymenu/core/phone';
import {formatAddress} from '@dailymenu/core/texts/address';
import {WEEKDAYS, type Language} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MiniMap} from '../../components/maps/MiniMap';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {useFormat} from '../../components/useFormat';
import {useCentre} from '../../services/centre';
import {useToday} from '../../services/clock';
import {useLanguage} from '../../services/language';
import {useOnline} from '../../services/online';
import {dial, openDirections} from '../../services/otherApps';

const weekdayInText = (name: string, language: Language): string => (language === 'fr' ? name.toLowerCase() : name);

/** Where, when and which number. What an import only guessed is left out. */
export function Practical({restaurant}: {restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const language = useLanguage();
    const centre = useCentre();
    const online = useOnline();
    const today = useToday();
    const {phone, defaulted, lunchDays, closedUntil, services} = restaurant;
    const closedDays = WEEKDAYS.filter(day => lunchDays && !lunchDays.includes(day));
    const [closed, alsoClosed] = [
        closedUntil && closedUntil >= today && t('detail.closedUntil', {date: format.date(closedUntil)}),
        closedDays.length > 0 &&
            t('detail.closedDays', {
                days: closedDays.map(day => weekdayInText(t(`vocabulary.weekday.${day}`), language)).join(', '),
            }),
    ].filter(line => typeof line === 'string');
    const metres = centre ? distanceM(centre, restaurant) : Infinity;
    const isNear = metres <= RADIUS_KM.max * 1000;
    const [lunch, duration] = [
        !defaulted.includes('lunchHours') &&
            t('detail.lunchHours', {open: restaurant.lunchOpen, close: restaurant.lunchClose}),
        !defaulted.includes('avgLunchMinutes') && t('detail.lunchDuration', {minutes: restaurant.avgLunchMinutes}),
    ].filter(line => line !== false);

    return (
        <>
            <SectionHeader title={t('detail.practical')} />
            <Row
                icon="location-dot"
                title={formatAddress(restaurant.address, language)}
                subtitle={
                    isNear
                        ? t('detail.fromCentre', {distance: format.distance(metres), minutes: walkMinutes(metres)})
                        : undefined
                }
                aside={
                    <Text variant="subtitle" color="primary">
                        {t('detail.directions')}
                    </Text>
                }
                chevron={false}
                onPress={() => openDirections(restaurant)}
            />
            {online && <MiniMap position={restaurant} from={centre} />}
            {lunch && <Row icon="clock" title={lunch} subtitle={duration} />}
            {closed && <Row icon="calendar-xmark" title={closed} subtitle={alsoClosed} />}
            {services.length > 0 && (
                <Row
                    icon="circle-check"
                    title={services.map(service => t(`vocabulary.service.${service}`)).join(' · ')}
                />
            )}
            {phone && <Row icon="phone" title={formatPhone(phone)} onPress={() => dial(phone)} />}
        </>
    );
}
