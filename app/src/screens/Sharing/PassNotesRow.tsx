import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import {useNow} from '../../services/clock';
import {ifOnline} from '../../services/ifOnline';
import {bookingFits, bookingObstacle, type OpenLunch} from './lunch';
import {notesOf} from './notes';

/** For notes that come once the table has been requested. Until then, they go with the request. */
export function PassNotesRow({lunch}: {lunch: OpenLunch}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const canRequest = !bookingObstacle(lunch, useNow()) && lunch.isHost;
    const open = ifOnline(() => navigation.push('Sharing/Book', {token: lunch.token}));
    return (
        canRequest &&
        bookingFits(lunch) &&
        notesOf(lunch).length > 0 && <Row icon="paper-plane" title={t('sharing.notes.passOn')} onPress={open} />
    );
}
