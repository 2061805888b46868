import {calendarPath} from '@dailymenu/core/links';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {ifOnline} from '../../services/ifOnline';
import {openUrl} from '../../services/otherApps';
import {SERVER_URL} from '../../services/serverUrl';

export function CalendarRow({token}: {token: string}): ReactNode {
    const {t} = useTranslation();
    const add = ifOnline(() => openUrl(SERVER_URL + calendarPath(token)));
    return <Row icon="calendar-plus" title={t('sharing.addToCalendar')} onPress={add} />;
}
