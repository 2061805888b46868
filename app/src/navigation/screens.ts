// Where one can go. It imports no screen, so that any file may navigate; screens/loaders.ts says what each one shows.
import type {ReportInput} from '@dailymenu/core/api/moderation';
import {defineScreen, type Params, type ScreenDefinition} from './screen';

const screens = {
    'Bookings/Request': defineScreen<{restaurantId: string; date?: string}>({
        path: '/book/:restaurantId',
        title: 'detail.book',
    }),
    'Bookings/Mine': defineScreen({path: '/bookings', tab: 'myMenus', title: 'bookings.title'}),

    'Discovery/All': defineScreen({path: '/new-for-you', title: 'discovery.title'}),
    'Discovery/Tastes': defineScreen({path: '/tastes', title: 'discovery.tastes.title'}),

    'Location/Change': defineScreen({path: '/place', title: 'location.change.title'}),

    'Manager/Dashboard': defineScreen({path: '/manager', tab: 'profile', title: 'manager.title'}),
    'Manager/Requests': defineScreen({path: '/manager/bookings', tab: 'profile', title: 'manager.requests.title'}),
    'Manager/NewRestaurant': defineScreen({
        path: '/manager/restaurants/new',
        tab: 'profile',
        title: 'manager.restaurant.newTitle',
    }),
    'Manager/Restaurant': defineScreen<{id: string}>({
        path: '/manager/restaurants/:id',
        tab: 'profile',
        title: 'manager.restaurant.editTitle',
    }),
    'Manager/Menu': defineScreen<{restaurantId: string; date?: string}>({
        path: '/manager/restaurants/:restaurantId/menu',
        tab: 'profile',
        title: 'manager.menu.title',
    }),

    'Match/Deck': defineScreen({path: '/match', tab: 'match', title: 'common.tabs.match'}),

    'Moderation/Claim': defineScreen<{id: string}>({
        path: '/claim/:id',
        tab: 'profile',
        title: 'moderation.claim.action',
    }),
    'Moderation/Queue': defineScreen({path: '/moderation', tab: 'profile', title: 'moderation.title'}),

    'MyMenus/Home': defineScreen({path: '/my-menus', tab: 'myMenus', title: 'common.tabs.myMenus'}),
    'MyMenus/Favourites': defineScreen({path: '/favourites', tab: 'myMenus', title: 'myMenus.favourites'}),
    'MyMenus/Likes': defineScreen({path: '/likes', tab: 'myMenus', title: 'myMenus.likes'}),

    'Nearby/List': defineScreen({path: '/', tab: 'nearby', title: 'common.tabs.nearby', topBar: false}),
    'Nearby/Filters': defineScreen({path: '/filters', title: 'filters.title'}),
    'Nearby/Wish': defineScreen({path: '/search', title: 'filters.wish'}),
    'Nearby/Others': defineScreen({path: '/other-restaurants', title: 'nearby.others.title'}),

    'Profile/Home': defineScreen({path: '/profile', tab: 'profile', title: 'common.tabs.profile'}),
    'Profile/Name': defineScreen({path: '/profile/name', tab: 'profile', title: 'signIn.name'}),
    'Profile/Notifications': defineScreen({
        path: '/profile/notifications',
        tab: 'profile',
        title: 'notifications.title',
    }),
    'Profile/QuietHours': defineScreen({
        path: '/profile/quiet-hours',
        tab: 'profile',
        title: 'notifications.quiet.title',
    }),
    'Profile/Passkeys': defineScreen({path: '/profile/passkeys', tab: 'profile', title: 'profile.passkeys.title'}),
    'Profile/About': defineScreen({path: '/about', tab: 'profile', title: 'profile.about.title'}),

    'Restaurant/Detail': defineScreen<{id: string; date?: string}>({path: '/r/:id', title: 'detail.title'}),
    'Restaurant/Photo': defineScreen<{id: string; number: string}>({path: '/photo/:id/:number', title: 'detail.title'}),
    'Restaurant/Report': defineScreen<Omit<ReportInput, 'reason'>>({
        path: '/report/:targetType/:targetId',
        title: 'detail.report.title',
    }),

    'Sharing/Invite': defineScreen<{restaurantId: string; date?: string}>({
        path: '/invite/:restaurantId',
        title: 'sharing.invite',
    }),
    'Sharing/Invitation': defineScreen<{token: string}>({path: '/i/:token', title: 'sharing.title'}),
    'Sharing/Change': defineScreen<{token: string}>({path: '/change-lunch/:token', title: 'sharing.change.title'}),
    'Sharing/ChangePlace': defineScreen<{token: string}>({path: '/change-place/:token', title: 'vote.move.title'}),
    'Sharing/Reply': defineScreen<{token: string}>({path: '/reply/:token', title: 'sharing.reply.title'}),
    'Sharing/Book': defineScreen<{token: string}>({path: '/book-lunch/:token', title: 'detail.book'}),
    'Sharing/NewVote': defineScreen<{fill?: 'suggested'; time?: string}>({path: '/vote', title: 'vote.title'}),
    'Sharing/AddToShortlist': defineScreen<{date?: string}>({path: '/vote/places', title: 'vote.add'}),

    'SignIn/Start': defineScreen({title: 'common.appName', topBar: false}),
    'SignIn/Email': defineScreen({title: 'signIn.title', topBar: false}),
    'SignIn/Code': defineScreen({title: 'signIn.codeTitle', topBar: false}),
    'SignIn/Name': defineScreen({title: 'signIn.nameTitle', topBar: false}),
};

export type ScreenName = keyof typeof screens;
export type ParamsOf<Name extends ScreenName> = NonNullable<(typeof screens)[Name]['params']>;

/** A screen's name, then its params unless it can do without. */
export type Destination = {
    [Name in ScreenName]: Record<never, never> extends ParamsOf<Name>
        ? [name: Name, params?: ParamsOf<Name>]
        : [name: Name, params: ParamsOf<Name>];
}[ScreenName];

export interface Route {
    name: ScreenName;
    params: Params;
}

export const SCREEN_NAMES = Object.keys(screens) as ScreenName[];

export function definitionOf(name: ScreenName): ScreenDefinition {
    return screens[name];
}
