import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {useScreenVisible} from '../../navigation/screenContext';
import {useBlockedDiners, useSetBlocked} from '../../queries/managerRequests';
import {ifOnline} from '../../services/ifOnline';
import {offerUndo} from '../../services/toast';

/** Folded into one row, above the requests. With nobody blocked, it takes no room. */
export function BlockedDiners(): ReactNode {
    const {t} = useTranslation();
    const diners = useBlockedDiners(useScreenVisible());
    const blocking = useSetBlocked();
    const [expanded, setExpanded] = useState(false);

    function unblock(id: string, name: string): void {
        blocking.mutateAsync({id, blocked: false}).then(
            () => offerUndo(t('bookings.block.undone', {name}), () => blocking.mutate({id, blocked: true})),
            () => undefined,
        );
    }

    return (
        diners.length > 0 && (
            <>
                <Row
                    icon="ban"
                    title={t('bookings.block.list', {count: diners.length})}
                    aria-expanded={expanded}
                    chevron={false}
                    end={<Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={13} />}
                    onPress={() => setExpanded(!expanded)}
                />
                {expanded &&
                    diners.map(({id, name}) => (
                        <Row
                            key={id}
                            title={name}
                            end={
                                <Button
                                    variant="plain"
                                    label={t('bookings.block.undo')}
                                    aria-label={t('bookings.block.undoFor', {name})}
                                    busy={blocking.isPending && blocking.variables.id === id}
                                    onPress={ifOnline(() => unblock(id, name))}
                                />
                            }
                        />
                    ))}
            </>
        )
    );
}
