import type {Menu} from '@dailymenu/core/api/menus';
import {BROWSER_APP, browserAppPath, claimPath, phoneAppLink, webLink, type Link} from '@dailymenu/core/links';
import {picturePath, previewOf, type Preview} from '../previews/content';
import type {Venue} from '../venue';
import {noticePage} from './noticePage';
import {inLayout, render, type Head, type Page, type Visit} from './templates';
import {venueView} from './venueView';

/** What a shared link's page says of itself. */
export function sharedHead(link: Link, preview: Preview, visit: Visit): Head {
    const {name, sampleTag, when, line, price, options = []} = preview;
    return {
        title: sampleTag ? `${name} (${sampleTag})` : name,
        description: [when, line, price, ...options.map(option => option.name)].filter(Boolean).join(' · '),
        shared: {
            url: webLink(visit.publicUrl, link),
            pictureUrl: visit.publicUrl + picturePath(link, preview, visit.language),
            phoneApp: phoneAppLink(link),
            browserApp: browserAppPath(link),
        },
    };
}

/** With one day's menu in full, and the other coming ones in brief. */
export function restaurantPage(venue: Venue | undefined, date: string, coming: Menu[], visit: Visit): Page {
    if (!venue) {
        return noticePage('hidden', visit);
    }
    const link = {kind: 'restaurant', id: venue.restaurant.id} as const;
    const head = {...sharedHead(link, previewOf(venue, {date}, visit), visit), indexable: !visit.isSample};
    const view = venueView(venue, date, visit, coming);
    const claimUrl = BROWSER_APP + claimPath(link.id);
    return {status: 200, html: inLayout(visit, head, render('restaurant', visit, {venue: view, claimUrl}))};
}
