export const en = {
    duplicateBooking: 'You already have a pending request',
    bookingNotFound: 'This booking was not found.',
    notBookable: 'This restaurant takes no booking requests. Call it instead.',
    dateNotBookable: 'Choose a day from today to {{days}} days ahead.',
    slotNotBookable: "Choose one of the restaurant's lunch times that is still to come.",
    slotPassed: 'The time of this booking has passed.',
    alreadyAccepted: 'This booking has already been accepted.',
    alreadyDeclined: 'This booking has already been declined.',
    alreadyCancelled: 'This booking has already been cancelled.',
    restaurantUnavailable: 'A hidden or closed restaurant cannot accept a booking.',
    dinerOnly: 'Only the diner can cancel a booking.',
    toDiner: {
        accepted: 'Booking accepted: a table for {{partySize}} on {{date}} at {{time}}.',
        declined: 'Booking declined: no table for {{partySize}} on {{date}} at {{time}}.',
        cancelled: 'Booking cancelled: a table for {{partySize}} on {{date}} at {{time}}.',
    },
    toManager: {
        pending: '{{name}} asks for a table for {{partySize}} on {{date}} at {{time}}.',
        cancelled: '{{name}} cancelled a table for {{partySize}} on {{date}} at {{time}}.',
    },
};

export const fr: typeof en = {
    duplicateBooking: 'Vous avez déjà une demande en attente',
    bookingNotFound: 'Cette réservation est introuvable.',
    notBookable: 'Ce restaurant ne prend pas de demandes de réservation. Appelez-le.',
    dateNotBookable: 'Choisissez aujourd’hui ou l’un des {{days}} prochains jours.',
    slotNotBookable: 'Choisissez un horaire à venir parmi ceux du restaurant.',
    slotPassed: 'L’heure de cette réservation est passée.',
    alreadyAccepted: 'Cette réservation a déjà été acceptée.',
    alreadyDeclined: 'Cette réservation a déjà été refusée.',
    alreadyCancelled: 'Cette réservation a déjà été annulée.',
    restaurantUnavailable: 'Un restaurant masqué ou fermé ne peut pas accepter de réservation.',
    dinerOnly: 'Seule la personne qui a réservé peut annuler.',
    toDiner: {
        accepted: 'Réservation acceptée : une table pour {{partySize}} le {{date}} à {{time}}.',
        declined: 'Réservation refusée : pas de table pour {{partySize}} le {{date}} à {{time}}.',
        cancelled: 'Réservation annulée : une table pour {{partySize}} le {{date}} à {{time}}.',
    },
    toManager: {
        pending: '{{name}} demande une table pour {{partySize}} le {{date}} à {{time}}.',
        cancelled: '{{name}} a annulé une table pour {{partySize}} le {{date}} à {{time}}.',
    },
};
