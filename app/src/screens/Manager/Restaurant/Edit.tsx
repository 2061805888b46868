import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useNavigation} from '../../../navigation/useNavigation';
import {editRestaurant} from '../../../queries/manager';
import {confirm} from '../../../services/dialog';
import {ifOnline} from '../../../services/ifOnline';
import {showToast} from '../../../services/toast';
import {Owned} from '../Owned';
import {RestaurantForm} from './RestaurantForm';

function EditForm({restaurant}: {restaurant: Restaurant}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {id, name, closed} = restaurant;
    const closing = useMutation({
        mutationFn: (close: boolean) => editRestaurant(id, {closed: close}),
        onSuccess: saved => showToast(t(saved.closed ? 'manager.restaurant.closedNow' : 'manager.restaurant.reopened')),
    });
    const reopen = {label: t('manager.restaurant.reopen'), onPress: () => closing.mutate(false)};

    async function close(): Promise<void> {
        const question = {
            title: t('manager.restaurant.closeTitle', {name}),
            message: t('manager.restaurant.closeMessage'),
        };
        if (await confirm({...question, label: t('manager.restaurant.closeConfirm'), destructive: true})) {
            closing.mutate(true, {onSuccess: navigation.back});
        }
    }

    const banners = (
        <>
            {restaurant.status === 'hidden' && <Banner tone="warning" message={t('manager.restaurant.isHidden')} />}
            {closed && <Banner tone="warning" message={t('manager.restaurant.isClosed')} action={reopen} />}
        </>
    );
    return (
        <RestaurantForm restaurant={restaurant} banners={banners}>
            <Button
                variant="plain"
                label={t('manager.restaurant.view')}
                onPress={() => navigation.push('Restaurant/Detail', {id})}
            />
            {!closed && (
                <Button
                    variant="destructive"
                    label={t('manager.restaurant.close')}
                    busy={closing.isPending}
                    onPress={ifOnline(close)}
                />
            )}
        </RestaurantForm>
    );
}

export default function Edit({id}: {id: string}): ReactNode {
    return <Owned id={id}>{({restaurant}) => <EditForm restaurant={restaurant} />}</Owned>;
}
