import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../components/Row';
import {useNavigation} from '../../navigation/useNavigation';
import {ifOnline} from '../../services/ifOnline';
import {takesAnswers} from './lunch';

/** For someone who is in: whom they bring and their note, and the way to change those. */
export function OwnReplyRow({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {token, answer, own} = lunch;
    const said = [own?.plus && t('sharing.reply.bringing', {count: own.plus}), own?.note];
    return (
        takesAnswers(lunch) &&
        answer === 'in' && (
            <Row
                icon="user-plus"
                title={t('sharing.reply.open')}
                subtitle={said.filter(Boolean).join(' · ')}
                onPress={ifOnline(() => navigation.push('Sharing/Reply', {token}))}
            />
        )
    );
}
