import type {Invitation} from '@dailymenu/core/api/invitations';
import {calendarPath} from '@dailymenu/core/links';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {ifOnline} from '../../services/ifOnline';
import {openUrl} from '../../services/otherApps';
import {SERVER_URL} from '../../services/serverUrl';
import {takesAnswers} from './lunch';

/** One file adds the lunch to a calendar, updates it there, and removes it once it is cancelled. */
export function CalendarRow({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const open = ifOnline(() => openUrl(SERVER_URL + calendarPath(lunch.token)));
    if (lunch.status === 'cancelled') {
        return <Row icon="calendar-minus" title={t('sharing.removeFromCalendar')} onPress={open} />;
    }
    const title = t(lunch.revision > 0 ? 'sharing.updateCalendar' : 'sharing.addToCalendar');
    return takesAnswers(lunch) && lunch.answer === 'in' && <Row icon="calendar-plus" title={title} onPress={open} />;
}
