export const en = {
    nearYou: 'Near you',
    mapArea: 'Map area',
    useMine: 'Use my position',
    locating: 'Finding your position…',
    typePlace: 'Type a town or address',
    settings: 'Open Settings',
    sampleCities: 'Cities with sample menus',
    prompt: {
        title: 'What is for lunch near you?',
        why: "Your position finds today's menus within walking distance. Our server never keeps it.",
    },
    problems: {
        denied: {
            title: 'Your position is not shared',
            advice: 'A town or an address works just as well.',
        },
        blocked: {
            title: 'Location is blocked',
            advice: 'Type a place, or select the icon beside the address bar and allow Location for this site.',
            onPhone: 'Type a place, or turn location on for Daily Menu in Settings.',
        },
        off: {
            title: 'Location is switched off',
            advice: "Type a place, or switch location on in your device's settings and try again.",
            onPhone: 'Type a place, or switch location on in Settings.',
        },
        noFix: {
            title: 'Your position could not be found',
            advice: 'Type a place, or try again near a window or with Wi-Fi on.',
        },
        insecure: {
            title: 'Your position is not available here',
            advice: 'Browsers give it to HTTPS sites only. Type a place instead.',
        },
    },
    banner: {
        outdated: 'Your location may be outdated',
        approximate: 'Approximate position, to about {{distance}}',
        update: 'Update',
        change: 'Change',
    },
    change: {
        title: 'Where to have lunch',
        field: 'Town, postcode or address',
        recent: 'Recent places',
        forget: 'Clear recent places',
        locatedThrough: 'No exact position: the search starts from {{town}}',
        station: 'Station · {{city}}',
        district: 'District · {{city}}',
        restaurants: 'Around a restaurant',
        none: 'No place found',
        noneHint: 'Check the spelling, or try the town or its postcode alone.',
    },
};

export const fr: typeof en = {
    nearYou: 'Autour de vous',
    mapArea: 'Zone de la carte',
    useMine: 'Utiliser ma position',
    locating: 'Localisation en cours…',
    typePlace: 'Saisir un lieu',
    settings: 'Ouvrir les réglages',
    sampleCities: 'Villes de démonstration',
    prompt: {
        title: 'On mange quoi près d’ici ?',
        why: 'Votre position sert à trouver les menus du jour à deux pas. Notre serveur ne la conserve jamais.',
    },
    problems: {
        denied: {
            title: 'Votre position n’est pas partagée',
            advice: 'Une ville ou une adresse fera tout aussi bien l’affaire.',
        },
        blocked: {
            title: 'La localisation est bloquée',
            advice: 'Saisissez un lieu, ou autorisez la localisation pour ce site depuis l’icône de la barre d’adresse.',
            onPhone: 'Saisissez un lieu, ou activez la localisation pour Daily Menu dans les réglages.',
        },
        off: {
            title: 'La localisation est désactivée',
            advice: 'Saisissez un lieu, ou activez-la dans les réglages de votre appareil puis réessayez.',
            onPhone: 'Saisissez un lieu, ou activez-la dans les réglages.',
        },
        noFix: {
            title: 'Votre position est introuvable',
            advice: 'Saisissez un lieu, ou réessayez près d’une fenêtre ou avec le Wi-Fi activé.',
        },
        insecure: {
            title: 'Votre position n’est pas disponible ici',
            advice: 'Les navigateurs la réservent aux sites en HTTPS. Saisissez plutôt un lieu.',
        },
    },
    banner: {
        outdated: 'Votre position n’est peut-être plus à jour',
        approximate: 'Position approximative, à {{distance}} près',
        update: 'Actualiser',
        change: 'Modifier',
    },
    change: {
        title: 'Où déjeuner ?',
        field: 'Ville, code postal ou adresse',
        recent: 'Lieux récents',
        forget: 'Effacer les lieux récents',
        locatedThrough: 'Position exacte inconnue : recherche depuis {{town}}',
        station: 'Gare ou station · {{city}}',
        district: 'Quartier · {{city}}',
        restaurants: 'Autour d’un restaurant',
        none: 'Aucun lieu trouvé',
        noneHint: 'Vérifiez l’orthographe, ou essayez seulement la ville ou son code postal.',
    },
};
