import {unsentText} from '../../../components/forms/unsentText';

/** There is one shortlist, and so one note that waits with it. */
export const unsentVoteNote = unsentText('vote', 'shortlist');
