export const en = {
    share: 'Share',
    shareNamed: 'Share: {{name}}',
    invite: 'Invite to lunch',
    inviteNamed: 'Invite to lunch: {{name}}',
    copy: 'Copy',
    copied: 'Copied. Paste it into your chat.',
    readyToSend: 'Ready to send',
    close: 'Close',
    badLink: "This link doesn't work. Ask for it again.",
    message: {
        menu: '{{name}}, menu of {{day}}',
        invitation: 'Lunch at {{name}} on {{day}} at {{time}}?',
        moved: 'New time: lunch at {{name}} is now on {{day}} at {{time}}.',
        cancelled: 'Cancelled: lunch at {{name}} on {{day}} at {{time}}.',
        cancelledAnywhere: 'Cancelled: lunch on {{day}} at {{time}}.',
        answerHere: 'Answer here, no app needed:',
    },
    waiting: {
        invitation: 'Sign in to open your invitation.',
        restaurant: 'Sign in to open the menu that was shared with you.',
    },
};

export const fr: typeof en = {
    share: 'Partager',
    shareNamed: 'Partager : {{name}}',
    invite: 'Inviter à déjeuner',
    inviteNamed: 'Inviter à déjeuner : {{name}}',
    copy: 'Copier',
    copied: 'Copié. Collez le message dans votre conversation.',
    readyToSend: 'Votre message est prêt',
    close: 'Fermer',
    badLink: 'Ce lien ne fonctionne pas. Redemandez-le.',
    message: {
        menu: '{{name}}, menu du {{day}}',
        invitation: 'On déjeune {{day}} à {{time}} ? Rendez-vous : {{name}}',
        moved: 'Nouvel horaire : on déjeune {{day}} à {{time}} ({{name}}).',
        cancelled: 'Le déjeuner du {{day}} à {{time}} est annulé ({{name}}).',
        cancelledAnywhere: 'Le déjeuner du {{day}} à {{time}} est annulé.',
        answerHere: 'Réponse ici, sans appli :',
    },
    waiting: {
        invitation: 'Connectez-vous pour ouvrir votre invitation.',
        restaurant: 'Connectez-vous pour ouvrir le menu qu’on vous a envoyé.',
    },
};
