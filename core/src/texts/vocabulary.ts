import type {Atmosphere, CourseType, Cuisine, Diet, DishTag, FormulaKind, Service, Weekday} from '../vocabulary';

type Labels = {
    cuisine: Record<Cuisine, string>;
    atmosphere: Record<Atmosphere, string>;
    dishTag: Record<DishTag, string>;
    diet: Record<Diet, string>;
    service: Record<Service, string>;
    formulaKind: Record<FormulaKind, string>;
    weekday: Record<`${Weekday}`, string>;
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
    diet: {
        vegetarian: 'Vegetarian',
        vegan: 'Vegan',
        noPork: 'No pork',
        noGluten: 'No gluten',
        noMilk: 'No milk',
        noNuts: 'No nuts',
    },
    service: {mealVouchers: 'Meal vouchers', takeaway: 'Takeaway', wheelchair: 'Wheelchair access'},
    formulaKind: {
        starterMain: 'Starter and main',
        mainDessert: 'Main and dessert',
        either: 'Main with starter or dessert',
    },
    weekday: {1: 'Monday', 2: 'Tuesday', 3: 'Wednesday', 4: 'Thursday', 5: 'Friday', 6: 'Saturday', 7: 'Sunday'},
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
    diet: {
        vegetarian: 'Végétarien',
        vegan: 'Végan',
        noPork: 'Sans porc',
        noGluten: 'Sans gluten',
        noMilk: 'Sans lait',
        noNuts: 'Sans fruits à coque',
    },
    service: {mealVouchers: 'Titres-restaurant', takeaway: 'À emporter', wheelchair: 'Accès en fauteuil roulant'},
    formulaKind: {starterMain: 'Entrée et plat', mainDessert: 'Plat et dessert', either: 'Plat avec entrée ou dessert'},
    weekday: {1: 'Lundi', 2: 'Mardi', 3: 'Mercredi', 4: 'Jeudi', 5: 'Vendredi', 6: 'Samedi', 7: 'Dimanche'},
    course: {starter: 'Entrée', main: 'Plat', dessert: 'Dessert', drink: 'Boisson'},
};
