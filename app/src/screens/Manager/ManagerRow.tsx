import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, type RowProps} from '../../components/Row';
import {StatusLabel} from '../../components/StatusLabel';
import {useScreenVisible} from '../../navigation/screenContext';
import {openScreen} from '../../navigation/useNavigation';
import {usePendingCount} from '../../queries/managerRequests';

function RowWithPending(row: RowProps): ReactNode {
    const {t} = useTranslation();
    const count = usePendingCount(useScreenVisible());
    return (
        <Row
            {...row}
            aside={count > 0 && <StatusLabel tone="warning" label={t('manager.requests.pending', {count})} />}
        />
    );
}

/** Leads a manager from Profile to the dashboard. */
export function ManagerRow(): ReactNode {
    const {t} = useTranslation();
    return <RowWithPending icon="store" title={t('manager.title')} onPress={() => openScreen('Manager/Dashboard')} />;
}

export function RequestsRow(): ReactNode {
    const {t} = useTranslation();
    return (
        <RowWithPending
            icon="calendar-check"
            title={t('manager.requests.title')}
            onPress={() => openScreen('Manager/Requests')}
        />
    );
}
