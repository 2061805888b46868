import {browserAppPath, phoneAppLink, webLink, type Link} from '@dailymenu/core/links';
import {PICTURE_SIZE, picturePath, previewOf, type Preview} from '../previews/content';
import type {Venue} from '../venue';
import {noticePage} from './noticePage';
import {render, type Page, type Visit} from './templates';
import {venueView, type VenueView} from './venueView';

interface SharedParts {
    title: string;
    description: string;
    preview: Preview;
    venue: VenueView;
    shared: typeof PICTURE_SIZE & Record<'url' | 'pictureUrl' | 'phoneApp' | 'browserApp', string>;
}

/** What the pages of a restaurant and of an invitation have in common. */
export function sharedParts(link: Link, venue: Venue, at: {date: string; time?: string}, visit: Visit): SharedParts {
    const preview = previewOf(venue, at, visit);
    return {
        title: preview.sampleTag ? `${preview.name} (${preview.sampleTag})` : preview.name,
        description: [preview.when, preview.line, preview.price].filter(Boolean).join(' · '),
        preview,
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

export function restaurantPage(venue: Venue | null, date: string, visit: Visit): Page {
    if (!venue) {
        return noticePage('hidden', visit);
    }
    const parts = sharedParts({kind: 'restaurant', id: venue.restaurant.id}, venue, {date}, visit);
    return {status: 200, html: render('restaurant', visit, {...parts, indexable: !visit.isSample})};
}
