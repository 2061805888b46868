import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {useNavigation} from '../../navigation/useNavigation';
import {useUpdateUser} from '../../queries/account';
import {notifier} from '../../services/push/notifier';
import {askPermission, usePermission} from '../../services/push/permission';
import {useUser} from '../../services/session';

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
        </Screen>
    );
}
