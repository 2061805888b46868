import type {Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTopBar} from '../../navigation/screenContext';
import {idOf} from '../../queries/answers';
import {useChangeOptions} from '../../queries/invitations';
import {EditableLunch} from './EditableLunch';
import {isStillOn} from './lunch';
import {PlacePicker} from './PlacePicker';
import {useChangeRestaurant} from './useChangeRestaurant';

function AddOption({lunch: {token, date, options}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const changing = useChangeOptions(token);
    useTopBar({title: t('vote.add')});
    return (
        <PlacePicker
            date={date}
            around={options[0]?.restaurant}
            taken={options.map(idOf)}
            busy={changing.isPending}
            onPick={({id}) => changing.mutate(ids => [...ids, id])}
        />
    );
}

function OtherRestaurant({lunch}: {lunch: Invitation}): ReactNode {
    const {goTo, isPending} = useChangeRestaurant(lunch);
    const {date, restaurant, options} = lunch;
    const others = options.filter(option => idOf(option) !== restaurant?.id).sort((a, b) => b.votes - a.votes);
    return (
        <PlacePicker
            date={date}
            around={restaurant ?? others[0]?.restaurant}
            taken={restaurant ? [restaurant.id] : []}
            fromVote={others}
            busy={isPending}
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
