/** Raised when the server's restaurants or menus gain a field that the app counts on. */
export const ANSWERS_VERSION = 1;

/** What the server gives where the owner has said nothing, for what is known by these keys. */
const ADDED_FIELDS = [
    {keys: ['ownerId', 'lunchOpen'], fields: {lunchDays: null, closedUntil: null, services: []}},
    {keys: ['restaurantId', 'courses'], fields: {formulaKind: null, mainPrice: null}},
];

/** A reviver for JSON.parse, which completes the restaurants and menus that an earlier release kept. */
export function withAddedFields(_key: string, value: unknown): unknown {
    if (typeof value !== 'object' || value === null) {
        return value;
    }
    const added = ADDED_FIELDS.find(({keys}) => keys.every(key => key in value));
    return added ? {...added.fields, ...value} : value;
}
