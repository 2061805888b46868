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
export const COURSE_TYPES = ['starter', 'main', 'dessert', 'drink'] as const;
export const READY_WITHIN_CHOICES = [15, 30, 45] as const;
export const ROLES = ['diner', 'manager', 'moderator'] as const;
export const LANGUAGES = ['en', 'fr'] as const;

export type Cuisine = (typeof CUISINES)[number];
export type Atmosphere = (typeof ATMOSPHERES)[number];
export type DishTag = (typeof DISH_TAGS)[number];
export type CourseType = (typeof COURSE_TYPES)[number];
export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];
