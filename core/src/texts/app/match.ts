export const en = {
    empty: 'No menus nearby yet — widen the radius.',
    position: '{{position}} of {{count}}',
    next: 'Next',
    open: 'Open',
    shuffle: 'Shuffle',
    end: {
        title: 'That was the last card',
        more_one: 'One more menu is waiting nearby.',
        more_other: '{{count, number}} more menus are waiting nearby.',
        all: 'You have seen every menu that matches nearby.',
        again: 'See these again',
    },
};

export const fr: typeof en = {
    empty: 'Pas encore de menu à proximité — élargissez le rayon.',
    position: '{{position}} sur {{count}}',
    next: 'Suivant',
    open: 'Voir',
    shuffle: 'Mélanger',
    end: {
        title: 'C’était la dernière carte',
        more_one: 'Un autre menu vous attend à proximité.',
        more_other: '{{count, number}} autres menus vous attendent à proximité.',
        all: 'Vous avez vu tous les menus qui correspondent.',
        again: 'Revoir ces cartes',
    },
};
