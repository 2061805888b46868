import {calendarPath, linkPath} from '@dailymenu/core/links';
import {textsIn} from '../../texts';
import type {Lunch} from '../lunch';
import {describeWhen} from '../wording';
import {inLayout, render, type Page, type Visit} from './templates';

const NOTICES = {
    past: {status: 200, icon: 'clock'},
    cancelled: {status: 200, icon: 'cancelled'},
    expired: {status: 410, icon: 'clock'},
    hidden: {status: 404, icon: 'cutlery'},
    unknown: {status: 404, icon: 'warning'},
};

interface Notice {
    icon: string;
    title: string;
    description: string;
    restaurant?: {name: string; path: string};
    /** Of the file that takes a cancelled lunch out of a calendar. */
    calendarPath?: string;
}

function pageOf(status: number, notice: Notice, visit: Visit): Page {
    return {status, html: inLayout(visit, notice, render('notice', visit, notice))};
}

export function noticePage(kind: keyof typeof NOTICES, visit: Visit, lunch?: Lunch): Page {
    const t = textsIn[visit.language];
    const {status, icon} = NOTICES[kind];
    const restaurant = lunch?.venue?.restaurant;
    const notice = {
        icon,
        title: t(`linkPages.${kind}Title`),
        description: t(`linkPages.${kind}Body`, {when: lunch && describeWhen(lunch, visit.language)}),
        restaurant: restaurant && {name: restaurant.name, path: linkPath({kind: 'restaurant', id: restaurant.id})},
        calendarPath: kind === 'cancelled' && lunch ? calendarPath(lunch.token) : undefined,
    };
    return pageOf(status, notice, visit);
}

export function failurePage(status: number, description: string, visit: Visit): Page {
    const title = textsIn[visit.language]('linkPages.failedTitle');
    return pageOf(status, {icon: 'warning', title, description}, visit);
}
