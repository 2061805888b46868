export const en = {
    reportNotFound: 'There is no such report.',
    nobodyToSuspend: 'There is no manager to suspend: nobody ran this restaurant, or a moderator did. Hide it instead.',
    claimNotFound: 'There is no such claim.',
    claimDecided: 'This claim has already been decided.',
    alreadyYours: 'This restaurant is already yours.',
    claimApproved: 'You now manage this restaurant. Check its details, then post its menu.',
    claimDeclined: 'Your claim was declined. You can send another, with more details.',
    restaurantGivenAway:
        'A moderator has given this restaurant to the person who claimed it. If it is yours, claim it back.',
};

export const fr: typeof en = {
    reportNotFound: 'Ce signalement n’existe pas.',
    nobodyToSuspend:
        'Aucun compte à suspendre : ce restaurant n’était géré par personne, ou par un modérateur. Masquez-le.',
    claimNotFound: 'Cette revendication n’existe pas.',
    claimDecided: 'Cette revendication a déjà été traitée.',
    alreadyYours: 'Ce restaurant est déjà le vôtre.',
    claimApproved: 'Vous gérez désormais ce restaurant. Vérifiez sa fiche, puis publiez son menu.',
    claimDeclined: 'Votre demande a été refusée. Vous pouvez en envoyer une autre, plus détaillée.',
    restaurantGivenAway:
        'Un modérateur a confié ce restaurant à la personne qui l’a revendiqué. Si c’est le vôtre, revendiquez-le.',
};
