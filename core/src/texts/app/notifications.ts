const DELAYED = {en: 'With a delay when the app is closed', fr: 'Avec du retard quand l’application est fermée'};

export const en = {
    title: 'Notifications',
    on: 'On',
    off: 'Off',
    notAllowed: 'Not allowed on this device',
    enable: 'Send me notifications',
    subjects: "Your favourites' menus, bookings and invitations",
    channel: 'Menus, bookings and invitations',
    open: 'Open',
    allow: 'Allow',
    openSettings: 'Settings',
    permission: {
        undecided: 'Allow notifications on this device to get them outside the app.',
        refused: 'Notifications are blocked on this phone. Allow them in its settings.',
        refusedInBrowser:
            "This browser blocks notifications. Allow them in the site's settings, next to the address bar.",
        unavailable:
            'Here, notifications only appear inside the app. On an iPhone, add it to the Home Screen from the Share menu to get them outside.',
    },
    thisDevice: 'On this device',
    findDistributor: 'Find a distributor',
    openWebApp: 'Open the web app',
    delivery: {
        distributor: {title: 'At once, through {{distributor}}', detail: 'Even when the app is closed.'},
        distributorFailed: {
            title: DELAYED.en,
            detail: '{{distributor}} gave no address that works. Open it, check its settings, then come back.',
        },
        noDistributor: {
            title: DELAYED.en,
            detail: 'Notifications can take 15 minutes or more. To get them at once, install a UnifiedPush distributor such as ntfy, a free app that relays them.',
        },
        fetched: {
            title: DELAYED.en,
            detail: 'Notifications wait until Android next wakes the app: 15 minutes or more.',
        },
        fetchedOnIphone: {
            title: DELAYED.en,
            detail: 'Notifications can take hours. To get them at once, open the web app in Safari, add it to the Home Screen from the Share menu, and allow notifications there.',
        },
        browser: {title: 'At once', detail: 'Even when this page is closed.'},
        browserWithoutPush: {
            title: 'Only while this page is open',
            detail: 'This browser or this server cannot deliver notifications to a closed page. Keep it open in a tab.',
        },
    },
    quiet: {
        title: 'Quiet hours',
        none: 'None',
        range: '{{start}} to {{end}}, Paris time',
        explanation: 'Between these times (Paris time), you get no notification, and none is kept for later.',
        from: 'From',
        until: 'Until',
        sameTime: 'Choose a time other than the start.',
        remove: 'Remove quiet hours',
    },
    scripted: {
        menu: "Scripted notification: today's menu is out.",
        booking: 'Scripted notification: see your bookings.',
    },
};

export const fr: typeof en = {
    title: 'Notifications',
    on: 'Activées',
    off: 'Désactivées',
    notAllowed: 'Non autorisées sur cet appareil',
    enable: 'Recevoir des notifications',
    subjects: 'Menus de vos favoris, réservations et invitations',
    channel: 'Menus, réservations et invitations',
    open: 'Ouvrir',
    allow: 'Autoriser',
    openSettings: 'Réglages',
    permission: {
        undecided: 'Autorisez les notifications sur cet appareil pour les recevoir hors de l’application.',
        refused: 'Les notifications sont bloquées sur ce téléphone. Autorisez-les dans ses réglages.',
        refusedInBrowser:
            'Ce navigateur bloque les notifications. Autorisez-les dans les paramètres du site, près de la barre d’adresse.',
        unavailable:
            'Ici, les notifications ne s’affichent que dans l’application. Sur iPhone, ajoutez-la à l’écran d’accueil depuis le menu Partager pour les recevoir en dehors.',
    },
    thisDevice: 'Sur cet appareil',
    findDistributor: 'Trouver un distributeur',
    openWebApp: 'Ouvrir l’application web',
    delivery: {
        distributor: {title: 'Aussitôt, par {{distributor}}', detail: 'Même quand l’application est fermée.'},
        distributorFailed: {
            title: DELAYED.fr,
            detail: '{{distributor}} n’a pas fourni d’adresse utilisable. Ouvrez-le, vérifiez ses réglages, puis revenez.',
        },
        noDistributor: {
            title: DELAYED.fr,
            detail: 'Les notifications peuvent mettre 15 minutes ou plus. Pour les recevoir aussitôt, installez un distributeur UnifiedPush comme ntfy, une application gratuite qui les relaie.',
        },
        fetched: {
            title: DELAYED.fr,
            detail: 'Les notifications attendent qu’Android réveille l’application, soit 15 minutes ou plus.',
        },
        fetchedOnIphone: {
            title: DELAYED.fr,
            detail: 'Les notifications peuvent mettre des heures. Pour les recevoir aussitôt, ouvrez l’application web dans Safari, ajoutez-la à l’écran d’accueil depuis le menu Partager, puis autorisez-y les notifications.',
        },
        browser: {title: 'Aussitôt', detail: 'Même quand cette page est fermée.'},
        browserWithoutPush: {
            title: 'Seulement quand cette page est ouverte',
            detail: 'Ce navigateur ou ce serveur ne peut pas remettre de notification à une page fermée. Gardez-la ouverte dans un onglet.',
        },
    },
    quiet: {
        title: 'Heures de silence',
        none: 'Aucune',
        range: 'De {{start}} à {{end}}, heure de Paris',
        explanation:
            'Sur cette plage (heure de Paris), vous ne recevez aucune notification, et aucune n’est gardée pour plus tard.',
        from: 'Début',
        until: 'Fin',
        sameTime: 'Choisissez une heure différente du début.',
        remove: 'Retirer les heures de silence',
    },
    scripted: {
        menu: 'Notification de test : le menu du jour est publié.',
        booking: 'Notification de test : consultez vos réservations.',
    },
};
