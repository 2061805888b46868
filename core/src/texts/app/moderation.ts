export const en = {
    title: 'Moderation',
    reports: 'Reports',
    open: 'To review',
    resolved: 'Resolved',
    reported: {restaurant: 'Restaurant reported on {{date}}', menu: 'Menu reported on {{date}}'},
    reason: '“{{reason}}”',
    visible: 'Not hidden',
    actions: {hide: 'Hide', dismiss: 'Dismiss', unhide: 'Undo Hide'},
    actionOn: '{{action}}: {{name}}',
    menuOf: 'the menu of {{name}}',
    done: {
        hide: 'Hidden from diners: {{name}}',
        dismiss: 'Report dismissed: {{name}}',
        unhide: 'No longer hidden: {{name}}',
    },
    empty: {
        open: {title: 'Nothing to review', message: 'What diners report appears here.'},
        resolved: {title: 'No resolved reports', message: 'What you hide or dismiss moves here.'},
    },
};

export const fr: typeof en = {
    title: 'Modération',
    reports: 'Signalements',
    open: 'À traiter',
    resolved: 'Traités',
    reported: {restaurant: 'Restaurant signalé le {{date}}', menu: 'Menu signalé le {{date}}'},
    reason: '« {{reason}} »',
    visible: 'Non masqué',
    actions: {hide: 'Masquer', dismiss: 'Classer', unhide: 'Rétablir'},
    actionOn: '{{action}} : {{name}}',
    menuOf: 'le menu de {{name}}',
    done: {
        hide: 'Masqué aux clients : {{name}}',
        dismiss: 'Signalement classé : {{name}}',
        unhide: 'De nouveau visible : {{name}}',
    },
    empty: {
        open: {title: 'Rien à traiter', message: 'Les signalements des clients s’affichent ici.'},
        resolved: {title: 'Aucun signalement traité', message: 'Ce que vous masquez ou classez s’affiche ici.'},
    },
};
