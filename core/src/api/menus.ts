import {z} from 'zod';
import {labelsClash} from '../courses';
import {MAX_COURSES, MAX_LENGTH} from '../limits';
import {because} from '../validation';
import {COURSE_TYPES, DIET_MARKS, DISH_TAGS, FORMULA_KINDS} from '../vocabulary';
import type {EndpointTable} from './endpoint';
import {dateField, idField, idParams, listOf, priceField, setField, textField} from './fields';

const courseSchema = z.object({
    type: z.enum(COURSE_TYPES),
    name: z.string(),
    dishTags: z.array(z.enum(DISH_TAGS)),
    diets: z.array(z.enum(DIET_MARKS)).optional().describe("The owner's marks; absent when there is none"),
    supplement: z.number().optional().describe('Euros on top of the price; absent when there is none'),
});
export type Course = z.infer<typeof courseSchema>;

export const menuSchema = z.object({
    id: z.string(),
    restaurantId: z.string(),
    date: z.string(),
    courses: z.array(courseSchema),
    formulaPrice: z.number().nullable(),
    formulaKind: z.enum(FORMULA_KINDS).nullable().describe('What the formula includes, if the owner has said'),
    mainPrice: z.number().nullable().describe('Of a main course alone'),
    price: z.number().nullable().describe('Null in a draft alone'),
    status: z.enum(['draft', 'published', 'hidden']),
    publishedAt: z.string().nullable(),
    likeCount: z.number(),
});
export type Menu = z.infer<typeof menuSchema>;

const courseInputSchema = z
    .object({
        type: z.enum(COURSE_TYPES),
        name: textField(1, MAX_LENGTH.courseName),
        dishTags: setField(DISH_TAGS)
            .refine(tags => !labelsClash(tags), because('validation.vegetarianClash'))
            .nullish()
            .transform(tags => tags ?? []),
        diets: setField(DIET_MARKS).nullish(),
        supplement: priceField.nullish(),
    })
    .refine(({dishTags, diets}) => labelsClash(dishTags) || !labelsClash([...dishTags, ...(diets ?? [])]), {
        path: ['diets'],
        ...because('validation.dietClash'),
    });

export const menuInputSchema = z
    .object({
        restaurantId: idField,
        courses: z
            .array(courseInputSchema)
            .max(MAX_COURSES)
            .nullish()
            .transform(courses => courses ?? []),
        price: priceField.nullable().default(null),
        formulaPrice: priceField.nullable().default(null),
        formulaKind: z.enum(FORMULA_KINDS).nullable().default(null),
        mainPrice: priceField.nullable().default(null),
        status: z.enum(['draft', 'published']),
    })
    .refine(menu => menu.status === 'draft' || menu.courses.some(course => course.type === 'main'), {
        path: ['courses'],
        ...because('validation.mainCourseNeeded'),
    })
    .refine(
        menu => menu.status === 'draft' || menu.courses.some(({type, supplement}) => type === 'main' && !supplement),
        {
            path: ['courses'],
            ...because('validation.mainWithoutSupplement'),
        },
    )
    .refine(menu => menu.status === 'draft' || menu.price !== null, {
        path: ['price'],
        ...because('validation.priceNeeded'),
    });
export type MenuInput = z.infer<typeof menuInputSchema>;

const likeCountSchema = z.object({likeCount: z.number()});

export const menuEndpoints = {
    'PUT /menus/:date': {
        summary: "Save or publish a restaurant's menu for a day",
        params: z.object({date: dateField}),
        body: menuInputSchema,
        response: menuSchema,
    },
    'POST /menus/:id/withdraw': {
        summary: 'Turn a published menu back into a draft',
        params: idParams,
        response: menuSchema,
    },
    'GET /restaurants/:id/menus/:date': {
        summary: "For the owner: a day's menu, the latest earlier one to copy, and those of the next 14 days",
        params: z.object({id: idField, date: dateField}),
        response: z.object({menu: menuSchema.nullable(), previous: menuSchema.nullable(), later: z.array(menuSchema)}),
    },
    'GET /restaurants/:id/dishes': {
        summary: 'For the owner: the dishes of its published menus, each once as it last stood, latest first',
        params: idParams,
        response: listOf(courseSchema),
    },
    'PUT /menus/:id/like': {summary: 'Like a menu', params: idParams, response: likeCountSchema},
    'DELETE /menus/:id/like': {summary: 'Take a like back', params: idParams, response: likeCountSchema},
} satisfies EndpointTable;
