import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useNavigation} from '../../navigation/useNavigation';
import {usePermission} from '../../services/push/permission';
import {useUser} from '../../services/session';
import {ClearHistoryRow} from '../Discovery/ClearHistoryRow';
import {TastesRow} from '../Discovery/TastesRow';
import {ManagerRow} from '../Manager/ManagerRow';
import {AccountHeader} from './AccountHeader';
import {BecomeManagerRow} from './BecomeManagerRow';
import {DeleteAccountRow} from './DeleteAccountRow';
import {LanguageRow} from './LanguageRow';
import {SignOutRow} from './SignOutRow';

export default function Home(): ReactNode {
    const {t} = useTranslation();
    const {push} = useNavigation();
    const {displayName, roles, notifyEnabled} = useUser();
    const whenEnabled = usePermission()?.startsWith('refused') ? 'notifications.notAllowed' : 'notifications.on';
    return (
        <Screen>
            <AccountHeader />
            <SectionHeader title={t('profile.sections.restaurant')} />
            {roles.includes('manager') ? <ManagerRow /> : <BecomeManagerRow />}
            {roles.includes('moderator') && (
                <Row icon="flag" title={t('moderation.title')} onPress={() => push('Moderation/Queue')} />
            )}

            <SectionHeader title={t('profile.sections.settings')} />
            <Row
                icon="bell"
                title={t('notifications.title')}
                subtitle={t(notifyEnabled ? whenEnabled : 'notifications.off')}
                onPress={() => push('Profile/Notifications')}
            />
            <LanguageRow />
            <TastesRow />
            <ClearHistoryRow />
            <Row icon="circle-info" title={t('profile.about.title')} onPress={() => push('Profile/About')} />

            <SectionHeader title={t('profile.sections.account')} />
            <Row icon="user" title={t('signIn.name')} subtitle={displayName} onPress={() => push('Profile/Name')} />
            <Row icon="key" title={t('profile.passkeys.title')} onPress={() => push('Profile/Passkeys')} />
            <SignOutRow />
            <DeleteAccountRow />
        </Screen>
    );
}
