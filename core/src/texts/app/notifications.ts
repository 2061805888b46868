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
