import type {Invitation} from '@dailymenu/core/api/invitations';
import type {Lunch, Reply} from './lunch';

export function countVotes(lunch: Lunch): Pick<Invitation, 'options' | 'anyVotes' | 'leaderId' | 'runnerUpId'> {
    const guests = lunch.replies.filter(({answer}) => answer === 'in');
    const ticks = [...guests, lunch.hostReply].flatMap(reply => reply?.votes ?? []);
    const options = lunch.options.map(option => ({
        ...option,
        votes: ticks.filter(id => id === option.restaurant.id).length,
    }));
    const best = options.toSorted((a, b) => b.votes - a.votes).find(each => each.restaurant.id !== lunch.restaurantId);
    const isVoting = lunch.status === 'voting';
    return {
        options,
        anyVotes: isVoting ? guests.filter(({votes}) => votes.length === 0).length : 0,
        leaderId: isVoting && best?.votes ? best.restaurant.id : null,
        runnerUpId: lunch.restaurantId && best ? best.restaurant.id : null,
    };
}

export function hasVotedElsewhere({restaurantId}: Pick<Lunch, 'restaurantId'>, {answer, votes}: Reply): boolean {
    return restaurantId !== null && answer === 'in' && votes.length > 0 && !votes.includes(restaurantId);
}
