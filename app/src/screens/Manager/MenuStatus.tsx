import type {Menu} from '@dailymenu/core/api/menus';
import type {LunchCalendar} from '@dailymenu/core/lunchDays';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusLabel} from '../../components/StatusLabel';
import {dayState} from './plannedDays';

const TONES = {none: undefined, closed: undefined, draft: 'warning', published: 'success', hidden: 'error'} as const;

interface Props {
    restaurant: LunchCalendar;
    date: string;
    menu: Menu | null | undefined;
}

/** Nothing while the menu is not known. */
export function MenuStatus({restaurant, date, menu}: Props): ReactNode {
    const {t} = useTranslation();
    const state = dayState(restaurant, date, menu) ?? 'none';
    return menu !== undefined && <StatusLabel label={t(`manager.status.${state}`)} tone={TONES[state]} />;
}
