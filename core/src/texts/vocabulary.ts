import type {Atmosphere, CourseType, Cuisine, DishTag} from '../vocabulary';

type Labels = {
    cuisine: Record<Cuisine, string>;
    atmosphere: Record<Atmosphere, string>;
    dishTag: Record<DishTag, string>;
    course: Record<CourseType, string>;
};

export const en: Labels = {
    cuisine: {
        french: 'French',
        regional: 'Regional',
        creperie: 'Crêperie',
        seafood: 'Seafood',
        grill: 'Grill',
        burger: 'Burgers',
        salad: 'Salads',
        italian: 'Italian',
        pizza: 'Pizza',
        spanish: 'Spanish',
        portuguese: 'Portuguese',
        greek: 'Greek',
        turkish: 'Turkish',
        lebanese: 'Lebanese',
        maghrebi: 'North African',
        african: 'African',
        indian: 'Indian',
        chinese: 'Chinese',
        japanese: 'Japanese',
        korean: 'Korean',
        thai: 'Thai',
        vietnamese: 'Vietnamese',
        asian: 'Asian',
        mexican: 'Mexican',
        world: 'World food',
    },
    atmosphere: {
        afterwork: 'Afterwork',
        trendy: 'Trendy',
        terrace: 'Terrace',
        quiet: 'Quiet',
        cosy: 'Cosy',
        family: 'Family',
        business: 'Business',
        romantic: 'Romantic',
    },
    dishTag: {meat: 'Meat', fish: 'Fish', vegetarian: 'Vegetarian'},
    course: {starter: 'Starter', main: 'Main', dessert: 'Dessert', drink: 'Drink'},
};

export const fr: Labels = {
    cuisine: {
        french: 'Français',
        regional: 'Régional',
        creperie: 'Crêperie',
        seafood: 'Fruits de mer',
        grill: 'Grillades',
        burger: 'Burgers',
        salad: 'Salades',
        italian: 'Italien',
        pizza: 'Pizza',
        spanish: 'Espagnol',
        portuguese: 'Portugais',
        greek: 'Grec',
        turkish: 'Turc',
        lebanese: 'Libanais',
        maghrebi: 'Maghrébin',
        african: 'Africain',
        indian: 'Indien',
        chinese: 'Chinois',
        japanese: 'Japonais',
        korean: 'Coréen',
        thai: 'Thaï',
        vietnamese: 'Vietnamien',
        asian: 'Asiatique',
        mexican: 'Mexicain',
        world: 'Cuisine du monde',
    },
    atmosphere: {
        afterwork: 'Afterwork',
        trendy: 'Branché',
        terrace: 'Terrasse',
        quiet: 'Calme',
        cosy: 'Cosy',
        family: 'En famille',
        business: 'Affaires',
        romantic: 'Romantique',
    },
    dishTag: {meat: 'Viande', fish: 'Poisson', vegetarian: 'Végétarien'},
    course: {starter: 'Entrée', main: 'Plat', dessert: 'Dessert', drink: 'Boisson'},
};
