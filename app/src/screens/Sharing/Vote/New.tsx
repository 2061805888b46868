import {invitationInputSchema} from '@dailymenu/core/api/invitations';
import type {Search} from '@dailymenu/core/api/nearby';
import {servesLunchOn} from '@dailymenu/core/lunchDays';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useLunchDates} from '../../../components/bookings/useLunchDates';
import {usePresetSlot} from '../../../components/bookings/usePresetSlot';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useForm} from '../../../components/forms/useForm';
import {QueryState} from '../../../components/QueryState';
import {clearShortlist, setShortlist, useShortlist} from '../../../components/sharing/shortlist';
import {useGatheredPlaces, type GatheredPlace} from '../../../components/sharing/useGatheredPlaces';
import {useNavigation} from '../../../navigation/useNavigation';
import {createInvitation} from '../../../queries/invitations';
import {publishedMenuOn, useNearestMenus} from '../../../queries/lunchPlaces';
import {useSearch} from '../../../queries/search';
import {serverNow} from '../../../services/clock';
import {LunchFields} from '../LunchFields';
import {shareInvitation} from '../shareInvitation';
import {PlacesField} from './PlacesField';
import {suggestPlaces} from './suggestPlaces';
import {unsentVoteNote} from './unsentVoteNote';

/** The server judges a place that is not known yet. */
function mayServe({known}: GatheredPlace, date: string): boolean {
    return known ? servesLunchOn(known.restaurant, date, Boolean(publishedMenuOn(known, date))) : known === undefined;
}

function VoteForm({places, time}: {places: GatheredPlace[]; time?: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {date} = useShortlist();
    const restaurants = places.flatMap(({known}) => known?.restaurant ?? []);
    const slot = usePresetSlot(restaurants, useLunchDates(restaurants).includes(date) ? date : undefined);
    const form = useForm({
        schema: invitationInputSchema,
        initialValues: {date: slot.date, time: time || slot.time, note: unsentVoteNote.read() ?? ''},
        toInput: values => ({
            ...values,
            restaurantIds: places.filter(place => mayServe(place, values.date)).map(({id}) => id),
        }),
        async onSubmit(input) {
            const invitation = await createInvitation(input);
            navigation.replace('Sharing/Invitation', {token: invitation.token});
            unsentVoteNote.forget();
            clearShortlist();
            // The form outlives its places for as long as the next screen takes to slide in.
            form.resetForm({values: form.values});
            await shareInvitation(invitation);
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('vote.form.send')}>
            <PlacesField places={places} date={form.values.date} />
            <LunchFields restaurants={restaurants} unsentNote={unsentVoteNote} />
        </FormScreen>
    );
}

/** Waits for the places once, since their hours preset the form. One that is added later leaves the form standing. */
function FromShortlist({time}: {time?: string}): ReactNode {
    const {places, awaited} = useGatheredPlaces();
    const [isReady, setReady] = useState(false);
    if (!isReady) {
        if (awaited) {
            return <QueryState query={awaited}>{() => null}</QueryState>;
        }
        setReady(true);
    }
    return <VoteForm places={places} time={time} />;
}

function Suggested({search}: {search: Search}): ReactNode {
    const nearest = useNearestMenus(search);
    const {places} = useShortlist();
    const [isFilled, setFilled] = useState(false);
    useEffect(() => {
        if (nearest.data && !isFilled) {
            const {date, items} = nearest.data;
            const restaurants = items.map(({restaurant}) => restaurant);
            setShortlist({date, places: suggestPlaces(places, restaurants, date, serverNow())});
            setFilled(true);
        }
    }, [nearest.data, isFilled, places]);
    return isFilled ? <FromShortlist /> : <QueryState query={nearest}>{() => null}</QueryState>;
}

export default function NewVote({fill, time}: {fill?: 'suggested'; time?: string}): ReactNode {
    const search = useSearch();
    return fill && search ? <Suggested search={search} /> : <FromShortlist time={time} />;
}
