import {browserAppPath, phoneAppLink, webLink, type Link} from '@dailymenu/core/links';
import {PICTURE_SIZE, picturePath, previewOf} from '../previews/content';
import type {Venue} from '../venue';
import type {Visit} from './templates';
import {venueView, type VenueView} from './venueView';

export interface SharedParts {
    title: string;
    description: string;
    venue: VenueView;
    shared: typeof PICTURE_SIZE & Record<'url' | 'pictureUrl' | 'phoneApp' | 'browserApp', string>;
}

/** What the pages of a restaurant and of an invitation have in common, and is the same for every visitor. */
export function sharedParts(link: Link, venue: Venue, at: {date: string; time?: string}, visit: Visit): SharedParts {
    const preview = previewOf(venue, at, visit);
    return {
        title: preview.sampleTag ? `${preview.name} (${preview.sampleTag})` : preview.name,
        description: [preview.when, preview.line, preview.price].filter(Boolean).join(' · '),
        venue: venueView(venue, at.date, visit),
        shared: {
            ...PICTURE_SIZE,
            url: webLink(visit.publicUrl, link),
            pictureUrl: visit.publicUrl + picturePath(link, preview, visit.language),
            phoneApp: phoneAppLink(link),
            browserApp: browserAppPath(link),
        },
    };
}
