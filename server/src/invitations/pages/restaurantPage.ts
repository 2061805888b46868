import {browserAppPath, phoneAppLink, webLink, type Link} from '@dailymenu/core/links';
import {picturePath, previewOf, type Preview} from '../previews/content';
import type {Venue} from '../venue';
import {noticePage} from './noticePage';
import {inLayout, render, type Head, type Page, type Visit} from './templates';
import {venueView, type VenueView} from './venueView';

interface SharedParts extends Head {
    preview: Preview;
    venue: VenueView;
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
    const link = {kind: 'restaurant', id: venue.restaurant.id} as const;
    const {title, description, shared, venue: view} = sharedParts(link, venue, {date}, visit);
    const head = {title, description, shared, indexable: !visit.isSample};
    return {status: 200, html: inLayout(visit, head, render('restaurant', visit, {venue: view}))};
}
