export const CUISINES = [
    'french',
    'regional',
    'creperie',
    'seafood',
    'grill',
    'burger',
    'salad',
    'italian',
    'pizza',
    'spanish',
    'portuguese',
    'greek',
    'turkish',
    'lebanese',
    'maghrebi',
    'african',
    'indian',
    'chinese',
    'japanese',
    'korean',
    'thai',
    'vietnamese',
    'asian',
    'mexican',
    'world',
] as const;
export const ATMOSPHERES = [
    'afterwork',
    'trendy',
    'terrace',
    'quiet',
    'cosy',
    'family',
    'business',
    'romantic',
] as const;
export const DISH_TAGS = ['meat', 'fish', 'vegetarian'] as const;
/** What an owner can say of a course, beside its dish tags. */
export const DIET_MARKS = ['vegan', 'noPork', 'noGluten', 'noMilk', 'noNuts'] as const;
/** What a diner can ask for. */
export const DIETS = ['vegetarian', ...DIET_MARKS] as const;
export const SERVICES = ['mealVouchers', 'takeaway', 'wheelchair'] as const;
export const FORMULA_KINDS = ['starterMain', 'mainDessert', 'either'] as const;
/** From Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const COURSE_TYPES = ['starter', 'main', 'dessert', 'drink'] as const;
export const READY_WITHIN_CHOICES = [15, 30, 45] as const;
export const ROLES = ['diner', 'manager', 'moderator'] as const;
export const LANGUAGES = ['en', 'fr'] as const;

export type Cuisine = (typeof CUISINES)[number];
export type Atmosphere = (typeof ATMOSPHERES)[number];
export type DishTag = (typeof DISH_TAGS)[number];
export type DietMark = (typeof DIET_MARKS)[number];
export type Diet = (typeof DIETS)[number];
export type Service = (typeof SERVICES)[number];
export type FormulaKind = (typeof FORMULA_KINDS)[number];
export type Weekday = (typeof WEEKDAYS)[number];
export type CourseType = (typeof COURSE_TYPES)[number];
export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];
