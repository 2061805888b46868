import type {Invitation} from '@dailymenu/core/api/invitations';

export type VoteOption = Invitation['options'][number];

/** Undefined for an option that is behind, and for all of them before the first vote. */
export function standingOf({options}: Invitation, {votes}: VoteOption): 'leading' | 'tied' | undefined {
    if (votes === 0 || options.some(other => other.votes > votes)) {
        return undefined;
    }
    return options.filter(other => other.votes === votes).length > 1 ? 'tied' : 'leading';
}
