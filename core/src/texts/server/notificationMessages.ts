export const en = {
    menuToday: "Today's menu, {{price}}: {{dishes}}",
    menuLater: 'Menu for {{date}}, {{price}}: {{dishes}}',
    untitled: 'Your lunch',
    someone: 'Someone',
    endpointNotPublic: 'Use the HTTPS address of a public push service.',
    pushKeysInvalid: 'These are not the keys of a push subscription.',
};

export const fr: typeof en = {
    menuToday: 'Menu du jour à {{price}} : {{dishes}}',
    menuLater: 'Menu du {{date}} à {{price}} : {{dishes}}',
    untitled: 'Votre déjeuner',
    someone: 'Quelqu’un',
    endpointNotPublic: 'Indiquez l’adresse HTTPS d’un service de notification public.',
    pushKeysInvalid: 'Ces clés ne sont pas celles d’un abonnement aux notifications.',
};
