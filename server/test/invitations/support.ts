import {newDiner, newManager, TODAY, Visitor} from '../support/cast';

export async function plannedLunch(server, {restaurant: fields = {}, menu: dishes = {}, ...lunch}: any = {}) {
    const [manager, host] = [await newManager(server), await newDiner(server, 'Hélène Roux')];
    const {restaurant, menu} = await manager.openWithMenu(fields, dishes);
    const invitation = await host.ok('POST', '/invitations', {
        restaurantId: restaurant.id,
        date: TODAY,
        time: '12:30',
        ...lunch,
    });
    const {token} = invitation;
    return {manager, host, restaurant, menu, invitation, token, api: `/invitations/${token}`, page: `/i/${token}`};
}

/** A browser with no account: it keeps its cookie, and posts forms as a page without a referrer does. */
export class Guest extends Visitor {
    async answer(page: string, fields: Record<string, string | string[]>) {
        this.headers.origin = 'null';
        const pairs = Object.entries({answer: 'in', ...fields}).flatMap(([name, values]) =>
            [values].flat().map(value => [name, value]),
        );
        const answer = await this.post(page, new URLSearchParams(pairs));
        const [cookie] = answer.headers.getSetCookie();
        if (cookie) {
            this.headers.cookie = cookie.split(';')[0];
        }
        return answer;
    }

    /** The page, with apostrophes as they read. */
    async read(page: string): Promise<string> {
        return (await this.get(page)).body.replaceAll('&#39;', "'");
    }
}

export async function guestsAnswer(server, page: string, count: number) {
    const names = Array.from({length: count}, (_, index) => `Guest ${index}`);
    return Promise.all(names.map(name => new Guest(server).answer(page, {name})));
}

export async function invitationNotices(member): Promise<string[]> {
    const {items} = await member.ok('GET', '/me/notifications');
    return items.filter(({kind}) => kind === 'invitation').map(({body}) => body);
}

export function metaOf(html: string, property: string) {
    return new RegExp(`property="${property}" content="([^"]*)"`).exec(html)![1];
}

export function picturePathOf(html: string) {
    return new URL(metaOf(html, 'og:image')).pathname;
}

export const LONG_NAMES = [
    'Le Grand Café des Négociants de la Presqu’île',
    'Brasserie du Théâtre des Célestins et de la Saône',
    'Aux Trois Petits Cochons de la Croix-Rousse',
    'La Cantine Végétale de Marie-Charlotte et Fils',
    'L’Auberge Savoyarde du Vieux Pont de la Feuillée',
];

export const RICH_MENU = {
    courses: [
        {type: 'starter', name: 'Velouté de potimarron', dishTags: ['vegetarian']},
        {type: 'main', name: 'Quenelle de brochet sauce Nantua', dishTags: ['fish'], supplement: 2},
        {type: 'main', name: 'Curry de légumes', dishTags: ['vegetarian'], diets: ['vegan', 'noGluten']},
        {type: 'dessert', name: 'Tarte aux pralines'},
    ],
    price: 21.5,
    formulaPrice: 17.5,
    formulaKind: 'either',
    mainPrice: 13,
};

/** Hélène's vote for today at 12:30, among new restaurants of one manager that each have a menu. */
export async function plannedVote(
    server,
    {names = ['Chez Ana', 'Le Bistrot', 'La Cantine'], menu = {}, ...lunch}: any = {},
) {
    const [manager, host] = [await newManager(server), await newDiner(server, 'Hélène Roux')];
    const restaurants = [];
    for (const name of names) {
        restaurants.push((await manager.openWithMenu({name}, menu)).restaurant);
    }
    const ids = restaurants.map(({id}) => id);
    const invitation = await host.ok('POST', '/invitations', {
        restaurantIds: ids,
        date: TODAY,
        time: '12:30',
        ...lunch,
    });
    const {token} = invitation;
    return {manager, host, restaurants, ids, invitation, token, api: `/invitations/${token}`, page: `/i/${token}`};
}
