export const en = {
    card: {
        formula: 'Formula {{price}}',
        walk: '{{minutes}} min walk',
        lunch: '{{minutes}} min lunch',
        serviceEnds: 'Service ends at {{time}}',
        serviceEnded: 'Service ended at {{time}}',
        like_one: 'Like: {{name}}, {{count}} like',
        like_other: 'Like: {{name}}, {{count}} likes',
        favourite: 'Favourite: {{name}}',
        wanted: {
            meat: {starter: 'Meat starter', main: 'Meat main', dessert: 'Meat dessert', drink: 'Meat drink'},
            fish: {starter: 'Fish starter', main: 'Fish main', dessert: 'Fish dessert', drink: 'Fish drink'},
            vegetarian: {
                starter: 'Vegetarian starter',
                main: 'Vegetarian main',
                dessert: 'Vegetarian dessert',
                drink: 'Vegetarian drink',
            },
        },
    },
};

export const fr: typeof en = {
    card: {
        formula: 'Formule {{price}}',
        walk: '{{minutes}} min à pied',
        lunch: '{{minutes}} min à table',
        serviceEnds: 'Fin du service à {{time}}',
        serviceEnded: 'Service terminé à {{time}}',
        like_one: 'J’aime : {{name}}, {{count}} mention',
        like_other: 'J’aime : {{name}}, {{count}} mentions',
        favourite: 'Favori : {{name}}',
        wanted: {
            meat: {
                starter: 'Viande en entrée',
                main: 'Viande en plat',
                dessert: 'Viande en dessert',
                drink: 'Viande en boisson',
            },
            fish: {
                starter: 'Poisson en entrée',
                main: 'Poisson en plat',
                dessert: 'Poisson en dessert',
                drink: 'Poisson en boisson',
            },
            vegetarian: {
                starter: 'Entrée végétarienne',
                main: 'Plat végétarien',
                dessert: 'Dessert végétarien',
                drink: 'Boisson végétarienne',
            },
        },
    },
};
