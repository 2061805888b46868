import type {Invitation} from '@dailymenu/core/api/invitations';
import {useState} from 'react';
import {toggled} from '../../../components/forms/toggled';
import {idOf} from '../../../queries/answers';
import {useAnswer} from '../../../queries/invitations';

interface Ticks {
    ticked: string[];
    toggle: (restaurantId: string) => void;
}

/** The options that suit the user. Once they are in, each tick is sent at once; until then, it waits for their answer. */
export function useTicks({token, answer, own, options}: Invitation): Ticks {
    const answering = useAnswer(token);
    const [unsent, setUnsent] = useState<string[]>();
    // An answer takes the ticks with it, and from then on the server's are the true ones.
    const [answerSeen, setAnswerSeen] = useState(answer);
    if (answer !== answerSeen) {
        setAnswerSeen(answer);
        setUnsent(undefined);
    }
    const sent = answer === 'in' ? own?.votes : undefined;
    const ticked = options.map(idOf).filter(id => (unsent ?? sent)?.includes(id));
    return {
        ticked,
        toggle(restaurantId) {
            const votes = toggled(ticked, restaurantId);
            setUnsent(votes);
            if (answer === 'in') {
                answering.mutate({answer, votes}, {onSettled: () => setUnsent(undefined)});
            }
        },
    };
}
