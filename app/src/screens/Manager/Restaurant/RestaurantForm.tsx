import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {ATMOSPHERES, CUISINES, SERVICES} from '@dailymenu/core/vocabulary';
import {setIn} from 'formik';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {changedFields} from '../../../components/forms/changedFields';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {FormScreen} from '../../../components/forms/FormScreen';
import {TextField} from '../../../components/forms/TextField';
import {useForm, type Form} from '../../../components/forms/useForm';
import {useNavigation} from '../../../navigation/useNavigation';
import {NO_PHOTO_CHANGES, sendPhotoChanges} from '../../../queries/managerPhotos';
import {useToday} from '../../../services/clock';
import {useLanguage} from '../../../services/language';
import {showToast} from '../../../services/toast';
import {keepDraft, readDraft, restaurantDraftKey} from '../drafts';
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
    const today = useToday();
    const navigation = useNavigation();
    const save = useSaveRestaurant(restaurant);
    const {id = 'new', photoUrls = [], defaulted = []} = restaurant ?? {};
    const key = restaurantDraftKey(id);
    const saved = restaurant ? restaurantValues(restaurant, language, today) : NEW_RESTAURANT;

    const form: Form<RestaurantValues> = useForm({
        schema: restaurantFormSchema,
        initialValues: {...saved, ...readDraft<RestaurantValues>(key)},
        toInput: restaurantInput,
        async onSubmit(fields) {
            const {values} = form;
            const sent = await save(fields, changedFields(values, saved));
            if (!sent) {
                return;
            }
            const left = await sendPhotoChanges(sent, values.photos);
            draft.markSent(restaurant && left.failure ? {...values, photos: NO_PHOTO_CHANGES} : values);
            const done = t(restaurant ? 'manager.restaurant.saved' : 'manager.restaurant.created');
            showToast(left.failure ? t('manager.photos.notSent', {reason: left.failure}) : done);
            if (!left.failure) {
                navigation.back();
            } else if (restaurant) {
                void form.setFieldValue('photos', left);
            } else {
                // From here on it is an edit, so trying again creates no second restaurant.
                keepDraft(restaurantDraftKey(sent.id), {photos: left});
                navigation.replace('Manager/Restaurant', {id: sent.id});
            }
        },
    });
    const draft = useDraft(key, form, saved);
    const {photos} = form.values;
    const [hasLostPhoto, setHasLostPhoto] = useState(false);

    // Several may be reported at once.
    function dropLostPhoto(uri: string): void {
        setHasLostPhoto(true);
        form.setFormikState(state =>
            setIn(
                state,
                'values.photos.added',
                state.values.photos.added.filter(photo => photo.uri !== uri),
            ),
        );
    }

    const allBanners = (
        <>
            {banners}
            {photos.failure && <Banner tone="error" message={t('manager.photos.notSent', {reason: photos.failure})} />}
            {hasLostPhoto && <Banner tone="warning" message={t('manager.photos.lost')} />}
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
                <ChoiceField
                    multiple
                    name="services"
                    label={t('manager.restaurant.services')}
                    choices={SERVICES.map(value => ({value, label: t(`vocabulary.service.${value}`)}))}
                />
                <LunchFields defaulted={defaulted} />
                <PhotosField photoUrls={photoUrls} onPick={() => setHasLostPhoto(false)} onLost={dropLostPhoto} />
                {children}
            </EditorBody>
        </FormScreen>
    );
}
