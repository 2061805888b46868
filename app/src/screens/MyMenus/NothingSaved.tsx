import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../navigation/useNavigation';

export function NothingSaved({kind}: {kind: 'noFavourite' | 'noLike'}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            icon={kind === 'noLike' ? 'heart' : 'star'}
            title={t(`myMenus.${kind}.title`)}
            message={t(`myMenus.${kind}.message`)}>
            <Button variant="secondary" label={t('myMenus.browse')} onPress={() => navigation.switchTab('nearby')} />
        </EmptyState>
    );
}
