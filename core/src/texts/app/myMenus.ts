export const en = {
    favourites: 'Favourites',
    likes: 'Liked menus',
    today: 'Today at your favourites',
    noFavourite: {
        title: 'Add favourites to see their menus here',
        message: 'Tap the star on a restaurant that you like.',
    },
    noLike: {title: 'No liked menus yet', message: 'Tap the heart on a menu to keep it here.'},
    removed: {favourites: 'Removed from your favourites: {{name}}', likes: 'No longer liked: the menu of {{name}}'},
    closed: 'This restaurant has closed.',
    browse: 'See menus nearby',
};

export const fr: typeof en = {
    favourites: 'Favoris',
    likes: 'Menus aimés',
    today: 'Aujourd’hui chez vos favoris',
    noFavourite: {
        title: 'Ajoutez des favoris pour voir leurs menus ici',
        message: 'Touchez l’étoile d’un restaurant qui vous plaît.',
    },
    noLike: {title: 'Aucun menu aimé pour l’instant', message: 'Touchez le cœur d’un menu pour le garder ici.'},
    removed: {favourites: 'Retiré de vos favoris : {{name}}', likes: 'Retiré de vos menus aimés : {{name}}'},
    closed: 'Ce restaurant a fermé.',
    browse: 'Voir les menus à proximité',
};
