import {textField} from '@dailymenu/core/api/fields';
import {replyInputSchema} from '@dailymenu/core/api/invitations';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import {because} from '@dailymenu/core/validation';
import {z} from 'zod';

const {votes, plus, note} = replyInputSchema.shape;
/** `any` is "I'm in", whatever is ticked. */
const buttonField = z.enum(['in', 'any', 'out']);
const asList = (value: unknown): unknown => (typeof value === 'string' ? [value] : value);

export const replyFormSchema = z
    .object({
        name: textField(0, MAX_LENGTH.displayName)
            .overwrite(name => name.replace(/\s+/g, ' '))
            .regex(/^[^@]*$/, because('invitationMessages.notAnAddress'))
            .regex(/^$|[\p{L}\p{N}]/u, because('invitationMessages.firstNameNeeded'))
            .default(''),
        answer: buttonField,
        vote: z.preprocess(asList, votes),
        plus: z.preprocess(value => (typeof value === 'string' ? Number(value) : value), plus),
        note,
        same: z.literal('yes').optional(),
        key: z
            .string()
            .regex(/^[\w-]{32}$/)
            .optional(),
    })
    .transform(({answer, vote, same, ...rest}) => ({
        ...rest,
        answer: answer === 'any' ? 'in' : answer,
        votes: answer === 'any' ? [] : vote,
        isSamePerson: Boolean(same),
    }));

const typedText = z
    .string()
    .overwrite(text => text.slice(0, MAX_LENGTH.note))
    .optional()
    .catch(undefined);

/** Whatever can be read of a form that was not recorded, to give it back. */
export const typedFormSchema = z
    .object({
        name: typedText,
        answer: buttonField.optional().catch(undefined),
        vote: z.preprocess(asList, z.array(z.string()).max(VOTE_OPTIONS.max)).catch([]),
        plus: typedText,
        note: typedText,
    })
    .catch({vote: []});
export type TypedForm = z.infer<typeof typedFormSchema>;
