import type {Invitation} from '@dailymenu/core/api/invitations';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTopBar} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {idOf} from '../../queries/answers';
import {useChangeOptions} from '../../queries/invitations';
import {EditableLunch} from './EditableLunch';
import {isStillOn} from './lunch';
import {PlacePicker} from './PlacePicker';
import {useChangeRestaurant} from './useChangeRestaurant';

function AddOption({lunch: {token, date, options}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const changing = useChangeOptions(token);
    const [pickedId, setPickedId] = useState<string>();
    useTopBar({title: t('vote.add')});
    return (
        <PlacePicker
            date={date}
            around={options[0]?.restaurant}
            taken={options.map(idOf)}
            pendingId={changing.isPending ? pickedId : undefined}
            onPick={({id}) => {
                setPickedId(id);
                changing.mutate(ids => [...ids, id], {onSuccess: navigation.back});
            }}
        />
    );
}

function OtherRestaurant({lunch}: {lunch: Invitation}): ReactNode {
    const navigation = useNavigation();
    const {goTo, pendingId} = useChangeRestaurant(lunch, navigation.back);
    const {date, restaurant, options} = lunch;
    const others = options.filter(option => idOf(option) !== restaurant?.id).sort((a, b) => b.votes - a.votes);
    return (
        <PlacePicker
            date={date}
            around={restaurant ?? others[0]?.restaurant}
            taken={restaurant ? [restaurant.id] : []}
            fromVote={others}
            pendingId={pendingId}
            onPick={goTo}
        />
    );
}

/** One more option for a vote that has some; otherwise, the restaurant that the lunch goes to. */
export default function ChangePlace({token}: {token: string}): ReactNode {
    return (
        <EditableLunch token={token}>
            {lunch => {
                const Picker = lunch.status === 'voting' && lunch.options.length > 0 ? AddOption : OtherRestaurant;
                return lunch.isHost && isStillOn(lunch) && <Picker lunch={lunch} />;
            }}
        </EditableLunch>
    );
}
