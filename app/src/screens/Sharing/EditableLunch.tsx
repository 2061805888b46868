import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryState} from '../../components/QueryState';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useInvitation} from '../../queries/invitations';

interface Props {
    token: string;
    /** Gives false when the user cannot, or can no longer, make that change. */
    children: (lunch: Invitation) => ReactNode;
}

/** QueryState for a screen that changes a lunch. */
export function EditableLunch({token, children}: Props): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <QueryState query={useInvitation(token, useScreenVisible())}>
            {lunch =>
                (lunch && children(lunch)) || (
                    <EmptyState icon="calendar-xmark" title={t('sharing.change.closed')}>
                        <Button variant="secondary" label={t('common.goBack')} onPress={navigation.back} />
                    </EmptyState>
                )
            }
        </QueryState>
    );
}
