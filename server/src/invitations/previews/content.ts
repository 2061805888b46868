import {capitalised} from '@dailymenu/core/format';
import {linkPath, type Link} from '@dailymenu/core/links';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import type {Language} from '@dailymenu/core/vocabulary';
import {digest} from '../../tokens';
import type {Venue} from '../venue';
import {describeDay, describeWhen, teaserOf} from '../wording';

export const PICTURE_SIZE = {width: 1200, height: 630};

/** All that a preview shows. It holds no person's name or note: a chat keeps it after they are erased. */
export interface Preview {
    when: string;
    name: string;
    line: string;
    price: string;
    sampleTag: string;
    /** Stands for a name of which no character can be drawn. */
    fallbackName: string;
}

export function previewOf(
    venue: Venue,
    {date, time}: {date: string; time?: string},
    {language, isSample}: {language: Language; isSample: boolean},
): Preview {
    return {
        when: time ? capitalised(describeWhen({date, time}, language)) : describeDay(date, language),
        name: venue.restaurant.name,
        ...teaserOf(venue, language),
        sampleTag: isSample ? linkPages[language].sampleTag : '',
        fallbackName: linkPages[language].lunch,
    };
}

export function versionOf(preview: Preview): string {
    return digest(JSON.stringify(preview));
}

/** Outside the paths that the apps claim. The version makes a chat fetch the picture again once it has changed. */
export function picturePath(link: Link, preview: Preview, language: Language): string {
    return `/previews/${language}${linkPath(link)}.png?v=${versionOf(preview).slice(0, 8)}`;
}
