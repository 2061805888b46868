/** How many places a vote has. */
export const VOTE_OPTIONS = {min: 2, max: 5} as const;
/** The people whom one guest can bring. */
export const MAX_PLUS = 3;
export const MAX_REPLY_NOTE_LENGTH = 80;
