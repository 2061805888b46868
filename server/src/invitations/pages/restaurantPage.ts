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

/** With today's menu in full, or else the coming one of the date that was asked for. */
export function restaurantPage(today: Venue | null, coming: Menu[], askedDate: unknown, visit: Visit): Page {
    if (!today) {
        return noticePage('hidden', visit);
    }
    const link = {kind: 'restaurant', id: today.restaurant.id} as const;
    const asked = coming.find(menu => menu.date === askedDate);
    const [venue, date] = asked ? [{...today, menu: asked}, asked.date] : [today, visit.today];
    const head = {...sharedHead(link, previewOf(today, {date: visit.today}, visit), visit), indexable: !visit.isSample};
    const view = venueView(
        venue,
        date,
        visit,
        coming.filter(menu => menu !== asked),
    );
    const claimUrl = BROWSER_APP + claimPath(link.id);
    return {status: 200, html: inLayout(visit, head, render('restaurant', visit, {venue: view, claimUrl}))};
}
