import {DIETS, type Diet, type DietMark, type DishTag} from './vocabulary';

type Label = DishTag | DietMark;

const WITHOUT_ANIMALS: Label[] = ['vegetarian', 'vegan'];
const WITH_ANIMALS: Label[] = ['meat', 'fish'];

/** Whether one course cannot bear all these tags and marks. */
export function labelsClash(labels: Label[]): boolean {
    return [WITHOUT_ANIMALS, WITH_ANIMALS].every(side => side.some(label => labels.includes(label)));
}

/** Nothing else is inferred, and never an allergen: vegan does not imply `noMilk`. */
const IMPLIED_BY: Partial<Record<Diet, Label[]>> = {vegetarian: ['vegan'], noPork: ['vegan', 'vegetarian']};

/** Its own, and vegetarian if it is marked vegan. */
export function tagsOf({dishTags, diets}: {dishTags: DishTag[]; diets?: DietMark[]}): DishTag[] {
    return diets?.includes('vegan') && !dishTags.includes('vegetarian') ? [...dishTags, 'vegetarian'] : dishTags;
}

/** The diets that a course suits, by its owner's word. What is unmarked is unknown, and is left out. */
export function dietsOf({dishTags, diets = []}: {dishTags: DishTag[]; diets?: DietMark[]}): Diet[] {
    const labels: Label[] = [...dishTags, ...diets];
    return DIETS.filter(diet => labels.some(label => label === diet || IMPLIED_BY[diet]?.includes(label)));
}
