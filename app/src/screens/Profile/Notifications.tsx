import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useNavigation} from '../../navigation/useNavigation';
import {useUpdateUser} from '../../queries/account';
import {openUrl} from '../../services/otherApps';
import {useDelivery} from '../../services/push/gateway';
import {notifier} from '../../services/push/notifier';
import {askPermission, usePermission} from '../../services/push/permission';
import {SERVER_URL} from '../../services/serverUrl';
import {useUser} from '../../services/session';

const DISTRIBUTORS_URL = 'https://unifiedpush.org/users/distributors/';

function PermissionBanner(): ReactNode {
    const {t} = useTranslation();
    const permission = usePermission();
    if (!permission || permission === 'granted') {
        return null;
    }
    const actions = {
        undecided: {label: t('notifications.allow'), onPress: askPermission},
        refused: {label: t('notifications.openSettings'), onPress: () => notifier.openSettings?.()},
        refusedInBrowser: undefined,
        unavailable: undefined,
    };
    return (
        <Banner
            tone={permission.startsWith('refused') ? 'warning' : 'info'}
            message={t(`notifications.permission.${permission}`)}
            action={actions[permission]}
        />
    );
}

/** How this device is reached, and how to do better. */
function DeliveryRows(): ReactNode {
    const {t} = useTranslation();
    const [permission, delivery] = [usePermission(), useDelivery()];
    if (permission !== 'granted' || !delivery) {
        return null;
    }
    const {kind, distributor} = delivery;
    return (
        <>
            <SectionHeader title={t('notifications.thisDevice')} />
            <Row
                icon={kind === 'distributor' || kind === 'browser' ? 'bolt' : 'clock'}
                title={t(`notifications.delivery.${kind}.title`, {distributor})}
                subtitle={t(`notifications.delivery.${kind}.detail`, {distributor})}
            />
            {kind === 'noDistributor' && (
                <Row
                    icon="download"
                    title={t('notifications.findDistributor')}
                    onPress={() => openUrl(DISTRIBUTORS_URL)}
                />
            )}
            {kind === 'fetchedOnIphone' && (
                <Row icon="globe" title={t('notifications.openWebApp')} onPress={() => openUrl(`${SERVER_URL}/app/`)} />
            )}
        </>
    );
}

export default function Notifications(): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const {notifyEnabled, quietStart: start, quietEnd: end} = useUser();
    const update = useUpdateUser();
    const enabled = update.isPending ? Boolean(update.variables.notifyEnabled) : notifyEnabled;

    function setEnabled(on: boolean): void {
        update.mutate({notifyEnabled: on});
        if (on) {
            void askPermission();
        }
    }

    return (
        <Screen>
            {enabled && <PermissionBanner />}
            <SwitchRow
                icon="bell"
                title={t('notifications.enable')}
                subtitle={t('notifications.subjects')}
                value={enabled}
                onChange={setEnabled}
            />
            {enabled && (
                <Row
                    icon="moon"
                    title={t('notifications.quiet.title')}
                    subtitle={
                        start && end && start !== end
                            ? t('notifications.quiet.range', {start, end})
                            : t('notifications.quiet.none')
                    }
                    onPress={() => push('Profile/QuietHours')}
                />
            )}
            {enabled && <DeliveryRows />}
        </Screen>
    );
}
