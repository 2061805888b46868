export const en = {
    duplicateBooking: 'You already have a pending request',
    bookingNotFound: 'This booking was not found.',
    notBookable: 'This restaurant takes no booking requests. Call it instead.',
    dateNotBookable: 'Choose a day from today to {{days}} days ahead.',
    closedThatDay: '{{name}} is closed that day.',
    slotNotBookable: "Choose one of the restaurant's lunch times that is still to come.",
    slotPassed: 'The time of this booking has passed.',
    alreadyAccepted: 'This booking has already been accepted.',
    alreadyDeclined: 'This booking has already been declined.',
    alreadyCancelled: 'This booking has already been cancelled.',
    restaurantUnavailable: 'A restaurant that is hidden, closed, or closed that day cannot accept a booking.',
    dinerOnly: 'Only the diner can cancel a booking.',
    alreadyBooked: 'You already have a table at that time.',
    nothingToChange: 'That booking can no longer be changed. Send a new request.',
    tooManyBookings: 'You already have {{max}} bookings coming. Cancel one first.',
    tooManyRequestsHere: 'You have sent this restaurant {{max}} requests in a day. Call it instead.',
    dinerBlocked: 'This restaurant does not take your requests here. Call it instead.',
    dinerNotFound: 'This person has made no booking with you.',
    changeToDiner: {
        declined: 'Change declined. Your table for {{partySize}} on {{date}} at {{time}} stands.',
        cancelled: 'Change withdrawn. Your table for {{partySize}} on {{date}} at {{time}} stands.',
    },
    toDiner: {
        unavailable: 'Restaurant unavailable: do not count on a table for {{partySize}} on {{date}} at {{time}}.',
        available: 'The restaurant is available again. Your booking for {{partySize}} on {{date}} at {{time}} stands.',
        unmanaged:
            'The restaurant no longer takes bookings here, so yours for {{partySize}} on {{date}} at {{time}} is cancelled. Call it to book.',
        accepted: 'Booking accepted: a table for {{partySize}} on {{date}} at {{time}}.',
        declined: 'Booking declined: no table for {{partySize}} on {{date}} at {{time}}.',
        cancelled: 'Booking cancelled: a table for {{partySize}} on {{date}} at {{time}}.',
    },
    toManager: {
        change: '{{name}} asks to change a table for {{formerSize}} at {{formerTime}} to {{partySize}} on {{date}} at {{time}}.',
        changeWithdrawn: '{{name}} withdrew a change. The table for {{partySize}} on {{date}} at {{time}} stands.',
        pending: '{{name}} asks for a table for {{partySize}} on {{date}} at {{time}}.',
        cancelled: '{{name}} cancelled a table for {{partySize}} on {{date}} at {{time}}.',
    },
};

export const fr: typeof en = {
    duplicateBooking: 'Vous avez déjà une demande en attente',
    bookingNotFound: 'Cette réservation est introuvable.',
    notBookable: 'Ce restaurant ne prend pas de demandes de réservation. Appelez-le.',
    dateNotBookable: 'Choisissez aujourd’hui ou l’un des {{days}} prochains jours.',
    closedThatDay: '{{name}} est fermé ce jour-là.',
    slotNotBookable: 'Choisissez un horaire à venir parmi ceux du restaurant.',
    slotPassed: 'L’heure de cette réservation est passée.',
    alreadyAccepted: 'Cette réservation a déjà été acceptée.',
    alreadyDeclined: 'Cette réservation a déjà été refusée.',
    alreadyCancelled: 'Cette réservation a déjà été annulée.',
    restaurantUnavailable: 'Un restaurant masqué, fermé, ou fermé ce jour-là ne peut pas accepter de réservation.',
    dinerOnly: 'Seule la personne qui a réservé peut annuler.',
    alreadyBooked: 'Vous avez déjà une table à cette heure.',
    nothingToChange: 'Cette réservation ne peut plus être modifiée. Envoyez une nouvelle demande.',
    tooManyBookings: 'Vous avez déjà {{max}} réservations à venir. Annulez-en une d’abord.',
    tooManyRequestsHere: 'Vous avez envoyé {{max}} demandes à ce restaurant en un jour. Appelez-le.',
    dinerBlocked: 'Ce restaurant ne prend pas vos demandes ici. Appelez-le.',
    dinerNotFound: 'Cette personne n’a fait aucune réservation chez vous.',
    changeToDiner: {
        declined: 'Modification refusée. Votre table pour {{partySize}} le {{date}} à {{time}} est maintenue.',
        cancelled: 'Modification retirée. Votre table pour {{partySize}} le {{date}} à {{time}} est maintenue.',
    },
    toDiner: {
        unavailable:
            'Restaurant indisponible : ne comptez pas sur une table pour {{partySize}} le {{date}} à {{time}}.',
        available:
            'Le restaurant est de nouveau disponible. Votre réservation pour {{partySize}} le {{date}} à {{time}} est maintenue.',
        unmanaged:
            'Le restaurant ne prend plus de réservations ici : la vôtre, pour {{partySize}} le {{date}} à {{time}}, est annulée. Appelez-le pour réserver.',
        accepted: 'Réservation acceptée : une table pour {{partySize}} le {{date}} à {{time}}.',
        declined: 'Réservation refusée : pas de table pour {{partySize}} le {{date}} à {{time}}.',
        cancelled: 'Réservation annulée : une table pour {{partySize}} le {{date}} à {{time}}.',
    },
    toManager: {
        change: '{{name}} demande à passer d’une table pour {{formerSize}} à {{formerTime}} à une table pour {{partySize}} le {{date}} à {{time}}.',
        changeWithdrawn:
            '{{name}} a retiré sa modification. La table pour {{partySize}} le {{date}} à {{time}} est maintenue.',
        pending: '{{name}} demande une table pour {{partySize}} le {{date}} à {{time}}.',
        cancelled: '{{name}} a annulé une table pour {{partySize}} le {{date}} à {{time}}.',
    },
};
