import type {Invitation} from '@dailymenu/core/api/invitations';
import {MAX_LENGTH} from '@dailymenu/core/limits';
import {linkPath} from '@dailymenu/core/links';
import {MAX_PLUS, MAX_REPLY_NOTE_LENGTH} from '@dailymenu/core/lunches';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import {randomUUID} from 'node:crypto';
import {textsIn} from '../../texts';
import type {Namesake} from '../replying';
import {briefMenu} from './menuView';
import type {TypedForm} from './replyFormFields';
import type {Respondent} from './respondent';
import {render, type Visit} from './templates';
import {traitsOf} from './venueView';

/** A reply that was sent and not recorded, with the reason. */
export interface Attempt extends TypedForm {
    error?: string;
    nameError?: string;
    namesake?: Namesake;
}

function optionsOf(seen: Invitation, ticked: string[], visit: Visit): object[] {
    const words = linkPages[visit.language];
    return seen.options.map(({restaurant, menu, votes: count}) => ({
        id: restaurant.id,
        name: restaurant.name,
        traits: traitsOf(restaurant, visit),
        isTicked: ticked.includes(restaurant.id),
        isLeader: restaurant.id === seen.leaderId,
        votes: textsIn[visit.language]('linkPages.votes', {count}),
        menuHtml: menu && briefMenu(menu, visit),
        noMenu: restaurant.claimed ? words.noMenuYet : words.noMenu,
    }));
}

function confirmationOf({
    status,
    answer,
    own,
}: Invitation): 'youAreOut' | 'youAreIn' | 'anyWillDoForYou' | 'youVoted' | 'voteAgain' {
    if (answer === 'out' || status !== 'voting') {
        return answer === 'out' ? 'youAreOut' : 'youAreIn';
    }
    return own?.anyWillDo ? 'anyWillDoForYou' : own?.votes.length ? 'youVoted' : 'voteAgain';
}

export function replyForm(seen: Invitation, respondent: Respondent, visit: Visit, attempt?: Attempt): string {
    const t = textsIn[visit.language];
    const {token, status, own, isHost} = seen;
    const isVoting = status === 'voting';
    const options = isVoting ? optionsOf(seen, attempt?.vote ?? own?.votes ?? [], visit) : [];
    const hasMarks = seen.options.some(({menu}) => menu?.courses.some(({diets}) => diets));
    const name = attempt?.name || respondent.name;
    const namesake = attempt?.namesake;
    const given = isHost || namesake || attempt?.nameError ? null : seen.answer;
    const details = {plus: Number(attempt?.plus ?? own?.plus ?? 0), note: attempt?.note ?? own?.note ?? ''};
    const nameFieldHtml = respondent.userId
        ? ''
        : render('nameField', visit, {
              label: linkPages[visit.language][namesake ? 'notMe' : 'firstName'],
              name,
              nameError: attempt?.nameError,
              maxLength: MAX_LENGTH.displayName,
          });
    return render('reply', visit, {
        action: `${linkPath({kind: 'invitation', token})}#reply`,
        // Becomes the cookie of a browser that has none yet, so that the same form sent twice is one guest.
        key: randomUUID().replaceAll('-', ''),
        isHost,
        isVoting,
        optionsHtml: isVoting && render('options', visit, {options, hasMarks, canVote: !isHost}),
        name,
        nameFieldHtml,
        detailsHtml: render('replyDetails', visit, {
            ...details,
            isOpen: Boolean(attempt?.error && details.note),
            given,
            maxPlus: MAX_PLUS,
            maxLength: MAX_REPLY_NOTE_LENGTH,
        }),
        attempt,
        given,
        // Enter presses a form's first button, which must not change what was answered.
        enterAnswers: attempt?.answer ?? given,
        question: namesake && {text: t(`linkPages.${namesake}Namesake`, {name}), canConfirm: namesake === 'guest'},
        confirmation: given && t(`linkPages.${confirmationOf(seen)}`, {name: respondent.name}),
        votedElsewhere: seen.votedElsewhere,
        answeringAs: respondent.userId && !seen.answer && t('linkPages.answeringAs', {name: respondent.name}),
        someoneElse: (seen.answer || respondent.userId) && t('linkPages.someoneElse', {name: respondent.name}),
    });
}
