/** Raised when the server's answers gain a field that the app counts on. */
export const ANSWERS_VERSION = 1;

/** What the server gives where nothing was said, for what is known by these keys. */
const ADDED_FIELDS = [
    {keys: ['ownerId', 'lunchOpen'], fields: {lunchDays: null, closedUntil: null, services: []}},
    {keys: ['restaurantId', 'courses'], fields: {formulaKind: null, mainPrice: null}},
    {
        keys: ['partySize', 'restaurant'],
        fields: {replacesId: null, replaces: null, restaurantName: null, isAvailable: true},
    },
    {
        keys: ['token', 'headcount'],
        fields: {
            options: [],
            anyVotes: 0,
            leaderId: null,
            runnerUpId: null,
            revision: 0,
            untold: [],
            own: null,
            votedElsewhere: false,
            namesakes: [],
            bookingChange: null,
            bookingNotConfirmed: false,
        },
    },
    {keys: ['answer', 'isYou'], fields: {plus: 0, votes: [], anyWillDo: false, note: ''}},
];

/** A reviver for JSON.parse, which completes the answers that an earlier release kept. */
export function withAddedFields(_key: string, value: unknown): unknown {
    if (typeof value !== 'object' || value === null) {
        return value;
    }
    const added = ADDED_FIELDS.find(({keys}) => keys.every(key => key in value));
    return added ? {...added.fields, ...value} : value;
}
