import * as bookings from './app/bookings';
import * as common from './app/common';
import * as detail from './app/detail';
import * as discovery from './app/discovery';
import * as filters from './app/filters';
import * as location from './app/location';
import * as manager from './app/manager';
import * as map from './app/map';
import * as match from './app/match';
import * as moderation from './app/moderation';
import * as myMenus from './app/myMenus';
import * as nearby from './app/nearby';
import * as notifications from './app/notifications';
import * as profile from './app/profile';
import * as sharing from './app/sharing';
import * as signIn from './app/signIn';
import * as vote from './app/vote';
import * as validation from './validation';
import * as vocabulary from './vocabulary';

export const appTexts = {
    bookings,
    common,
    detail,
    discovery,
    filters,
    location,
    manager,
    map,
    match,
    moderation,
    myMenus,
    nearby,
    notifications,
    profile,
    sharing,
    signIn,
    validation,
    vocabulary,
    vote,
};
