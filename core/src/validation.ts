import type {ParseKeys, TFunction} from 'i18next';
import type {core} from 'zod';

/** A message per field, keyed by its dotted path (`courses.0.name`). A fault of the whole input has the key ''. */
export type FieldMessages = Record<string, string>;

const TEXT_KEY = /^\w+(\.\w+)+$/;

/** A schema's own error, named by its text so that forms and the server say it in the user's language. */
export function because(key: ParseKeys): {error: string} {
    return {error: key};
}

function describeBound(origin: string, bound: 'Min' | 'Max', count: number, t: TFunction): string {
    if (origin === 'string') {
        return bound === 'Min' && count === 1 ? t('validation.required') : t(`validation.text${bound}`, {count});
    }
    return origin === 'array' ? t(`validation.list${bound}`, {count}) : t(`validation.number${bound}`, {count});
}

function describe(issue: core.$ZodIssue, t: TFunction): string {
    if (TEXT_KEY.test(issue.message)) {
        return t(issue.message as ParseKeys);
    }
    switch (issue.code) {
        case 'too_small':
            return describeBound(issue.origin, 'Min', Number(issue.minimum), t);
        case 'too_big':
            return describeBound(issue.origin, 'Max', Number(issue.maximum), t);
        case 'invalid_value':
            return t('validation.oneOf', {values: issue.values.join(', ')});
        case 'unrecognized_keys':
            return t('validation.unknownKeys', {keys: issue.keys.slice(0, 5).join(', ').slice(0, 200)});
        case 'invalid_type':
            if (issue.message.endsWith('received undefined')) {
                return t('validation.required');
            }
            return t(issue.expected === 'int' ? 'validation.wholeNumber' : 'validation.invalid');
        default:
            return t('validation.invalid');
    }
}

const MAX_FIELDS_REPORTED = 40;

export function fieldMessages(issues: readonly core.$ZodIssue[], t: TFunction): FieldMessages {
    const messages: FieldMessages = {};
    for (const issue of issues.slice(0, MAX_FIELDS_REPORTED)) {
        messages[issue.path.join('.')] ??= describe(issue, t);
    }
    return messages;
}
