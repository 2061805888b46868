import {textField} from '@dailymenu/core/api/fields';
import {answerField, type Answer} from '@dailymenu/core/api/invitations';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {linkPath} from '@dailymenu/core/links';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import {because} from '@dailymenu/core/validation';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {textsIn} from '../../texts';
import type {Reply} from '../lunch';
import type {Namesake} from '../replying';
import {render, type Visit} from './templates';

export const replyFormSchema = z.object({
    name: textField(0, MAX_LENGTH.displayName)
        .overwrite(name => name.replace(/\s+/g, ' '))
        .regex(/^[^@]*$/, because('invitationMessages.notAnAddress'))
        .regex(/^$|[\p{L}\p{N}]/u, because('invitationMessages.firstNameNeeded'))
        .default(''),
    answer: answerField,
    same: z.literal('yes').optional(),
    key: z
        .string()
        .regex(/^[\w-]{32}$/)
        .optional(),
});

/** A reply that was sent and not recorded, with the reason. */
export interface Attempt {
    name: string;
    error?: string;
    nameError?: string;
    question?: {namesake: Namesake; answer: Answer};
}

export function replyForm(token: string, own: Reply | undefined, visit: Visit, attempt?: Attempt): string {
    const t = textsIn[visit.language];
    const name = attempt?.name || (own?.name ?? '');
    const question = attempt?.question;
    return render('reply', visit, {
        error: attempt?.error,
        name,
        nameFieldHtml: render('nameField', visit, {
            label: linkPages[visit.language][question ? 'notMe' : 'firstName'],
            name,
            nameError: attempt?.nameError,
            maxLength: MAX_LENGTH.displayName,
        }),
        action: `${linkPath({kind: 'invitation', token})}#reply`,
        // Becomes the cookie of a browser that has none yet, so that the same form sent twice is one guest.
        key: randomUUID().replaceAll('-', ''),
        question: question && {
            text: t(`linkPages.${question.namesake}Namesake`, {name}),
            answer: question.answer,
            canConfirm: question.namesake === 'guest',
        },
        answered: own &&
            !question &&
            !attempt?.nameError && {
                text: t(own.answer === 'in' ? 'linkPages.youAreIn' : 'linkPages.youAreOut', {name: own.name}),
                answer: own.answer,
                someoneElse: t('linkPages.someoneElse', {name: own.name}),
            },
    });
}
