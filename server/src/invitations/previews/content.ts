import {capitalised} from '@dailymenu/core/format';
import {linkPath, type Link} from '@dailymenu/core/links';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import type {Language} from '@dailymenu/core/vocabulary';
import {digest} from '../../tokens';
import type {Venue} from '../venue';
import {describeDay, describeWhen, summaryOf} from '../wording';

export const PICTURE_SIZE = {width: 1200, height: 630};

/** All that a preview shows. It holds no person's name or note: a chat keeps it after they are erased. */
export interface Preview {
    date: string;
    when: string;
    name: string;
    line: string;
    price: string;
    /** For a vote, in place of `line` and `price`. */
    options?: {name: string; line: string; price: string}[];
    sampleTag: string;
    /** Stands for a name of which no character can be drawn. */
    fallbackName: string;
}

type Slot = {date: string; time?: string};
type Audience = {language: Language; isSample: boolean};

function frameOf(
    {date, time}: Slot,
    {language, isSample}: Audience,
): Pick<Preview, 'date' | 'when' | 'sampleTag' | 'fallbackName'> {
    return {
        date,
        when: time ? capitalised(describeWhen({date, time}, language)) : describeDay(date, language),
        sampleTag: isSample ? linkPages[language].sampleTag : '',
        fallbackName: linkPages[language].lunch,
    };
}

export function previewOf(venue: Venue, slot: Slot, audience: Audience): Preview {
    return {name: venue.restaurant.name, ...summaryOf(venue, audience.language), ...frameOf(slot, audience)};
}

/** It shows no count, which a chat would keep as it was. */
export function votePreviewOf(lunch: Slot & {options: Venue[]}, audience: Audience): Preview {
    const {language} = audience;
    const options = lunch.options.map(venue => ({name: venue.restaurant.name, ...summaryOf(venue, language)}));
    return {name: linkPages[language].whereToEat, line: '', price: '', options, ...frameOf(lunch, audience)};
}

export function versionOf(preview: Preview): string {
    return digest(JSON.stringify(preview));
}

/** Outside the paths that the apps claim. The version makes a chat fetch the picture again once it has changed. */
export function picturePath(link: Link, preview: Preview, language: Language): string {
    const day = link.kind === 'restaurant' ? `&date=${preview.date}` : '';
    return `/previews/${language}${linkPath(link)}.png?v=${versionOf(preview).slice(0, 8)}${day}`;
}
