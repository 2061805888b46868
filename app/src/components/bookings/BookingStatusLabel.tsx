import type {Booking} from '@dailymenu/core/api/bookings';
import {shownStatus} from '@dailymenu/core/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../services/clock';
import type {Tone} from '../../styles/theme';
import {StatusLabel} from '../StatusLabel';

const TONES: Record<string, Tone> = {pending: 'warning', accepted: 'success', declined: 'error'};

export function BookingStatusLabel({booking}: {booking: Pick<Booking, 'date' | 'time' | 'status'>}): ReactNode {
    const {t} = useTranslation();
    const status = shownStatus(booking, useNow());
    return <StatusLabel label={t(`bookings.status.${status}`)} tone={TONES[status]} />;
}
