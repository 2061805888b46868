import Accounts from './001-Accounts';
import Restaurants from './002-Restaurants';
import Places from './003-Places';
import Notifications from './004-Notifications';
import Bookings from './005-Bookings';
import Invitations from './006-Invitations';
import Discovery from './007-Discovery';
import Moderation from './008-Moderation';
import Photos from './009-Photos';
import Passkeys from './010-Passkeys';
import LunchDetails from './011-LunchDetails';
import Tables from './012-Tables';
import Receipts from './013-Receipts';
import FairUse from './014-FairUse';
import Tastes from './015-Tastes';

export const migrations = [
    Accounts,
    Restaurants,
    Places,
    Notifications,
    Bookings,
    Invitations,
    Discovery,
    Moderation,
    Photos,
    Passkeys,
    LunchDetails,
    Tables,
    Receipts,
    FairUse,
    Tastes,
];
