import * as bookingMessages from './server/bookingMessages';
import * as invitationMessages from './server/invitationMessages';
import * as linkPages from './server/linkPages';
import * as mail from './server/mail';
import * as moderationMessages from './server/moderationMessages';
import * as notificationMessages from './server/notificationMessages';
import * as passkeyMessages from './server/passkeyMessages';
import * as photoMessages from './server/photoMessages';
import * as refusals from './server/refusals';
import * as validation from './validation';
import * as vocabulary from './vocabulary';

export const serverTexts = {
    bookingMessages,
    invitationMessages,
    linkPages,
    mail,
    moderationMessages,
    notificationMessages,
    passkeyMessages,
    photoMessages,
    refusals,
    validation,
    vocabulary,
};
