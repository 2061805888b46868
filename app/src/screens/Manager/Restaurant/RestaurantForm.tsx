import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {ATMOSPHERES, CUISINES} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {FormScreen} from '../../../components/forms/FormScreen';
import {TextField} from '../../../components/forms/TextField';
import {useForm} from '../../../components/forms/useForm';
import {useNavigation} from '../../../navigation/useNavigation';
import {sendWaitingPhotos} from '../../../queries/managerPhotos';
import {useLanguage} from '../../../services/language';
import {showToast} from '../../../services/toast';
import {readDraft, restaurantDraftKey} from '../drafts';
import {EditorBody} from '../EditorBody';
import {useDraft} from '../useDraft';
import {AddressField} from './AddressField';
import {LunchFields} from './LunchFields';
import {PhotosField} from './PhotosField';
import {PositionField} from './PositionField';
import {useSaveRestaurant} from './useSaveRestaurant';
import {NEW_RESTAURANT, restaurantFormSchema, restaurantInput, restaurantValues, type RestaurantValues} from './values';

interface Props {
    /** Absent for a new one. */
    restaurant?: Restaurant;
    banners?: ReactNode;
    /** After the fields. */
    children?: ReactNode;
}

export function RestaurantForm({restaurant, banners, children}: Props): ReactNode {
    const {t} = useTranslation();
    const language = useLanguage();
    const navigation = useNavigation();
    const save = useSaveRestaurant(restaurant);
    const {id = 'new', photoUrls = [], defaulted = []} = restaurant ?? {};
    const key = restaurantDraftKey(id);
    const saved = restaurant ? restaurantValues(restaurant, language) : NEW_RESTAURANT;

    const form = useForm({
        schema: restaurantFormSchema,
        initialValues: readDraft<RestaurantValues>(key) ?? saved,
        toInput: restaurantInput,
        async onSubmit(fields) {
            const sent = await save(fields);
            if (!sent) {
                return;
            }
            draft.markSent();
            const failure = await sendWaitingPhotos(id, sent.id);
            const done = t(restaurant ? 'manager.restaurant.saved' : 'manager.restaurant.created');
            showToast(failure ? t('manager.photos.notSent', {reason: failure}) : done);
            if (!failure) {
                navigation.back();
            } else if (!restaurant) {
                // From here on it is an edit, so trying again creates no second restaurant.
                navigation.replace('Manager/Restaurant', {id: sent.id});
            }
        },
    });
    const draft = useDraft(key, form, saved);

    const allBanners = (
        <>
            {banners}
            {defaulted.length > 0 && <Banner tone="info" message={t('manager.restaurant.defaulted')} />}
        </>
    );
    return (
        <FormScreen
            form={form}
            padded={false}
            submitLabel={t(restaurant ? 'common.save' : 'manager.restaurant.create')}>
            <EditorBody draft={draft} banners={allBanners}>
                <TextField name="name" label={t('manager.restaurant.name')} autoCapitalize="words" />
                <AddressField />
                <PositionField current={restaurant} />
                <TextField
                    name="phone"
                    label={t('manager.restaurant.phone')}
                    hint={t('manager.restaurant.phoneHint')}
                    inputMode="tel"
                />
                <ChoiceField
                    multiple
                    name="cuisines"
                    label={t('manager.restaurant.cuisines')}
                    choices={CUISINES.map(value => ({value, label: t(`vocabulary.cuisine.${value}`)}))}
                />
                <ChoiceField
                    multiple
                    name="atmospheres"
                    label={t('manager.restaurant.atmospheres')}
                    choices={ATMOSPHERES.map(value => ({value, label: t(`vocabulary.atmosphere.${value}`)}))}
                />
                <LunchFields defaulted={defaulted} />
                <PhotosField id={id} photoUrls={photoUrls} />
                {children}
            </EditorBody>
        </FormScreen>
    );
}
