import {z} from 'zod';
import {MAX_PAGE_SIZE, MAX_PRICE_EUROS} from '../limits';
import {parseEuros} from '../money';
import {because} from '../validation';

// PostgreSQL refuses NUL, and neither database keeps half a surrogate pair.
const STORABLE = /^(?:[\t\n\r]|[^\p{Cc}\p{Cs}])*$/u;

// Zero-width spaces, fillers and marks of direction. Emoji and some scripts need the three kinds that are spared.
const INVISIBLE =
    /(?![\p{Join_Control}\p{Variation_Selector}\p{Emoji_Component}])[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const SHOWS_SOMETHING = /[^\s\p{M}\p{Default_Ignorable_Code_Point}]/u;

function visibleText(typed: string): string {
    const text = typed.replace(INVISIBLE, '');
    return SHOWS_SOMETHING.test(text) ? text : '';
}

/** Text that a person typed, trimmed, with accents composed so that lengths count what the eye sees. */
export function textField(min: number, max: number): z.ZodString {
    return z
        .string()
        .overwrite(visibleText)
        .trim()
        .normalize()
        .min(min)
        .max(max, {abort: true})
        .regex(STORABLE, because('validation.characters'));
}

/** Several values of a vocabulary, each kept once. */
export function setField<const Values extends readonly [string, ...string[]]>(
    values: Values,
): z.ZodType<Values[number][], Values[number][]> {
    return z.array(z.enum(values)).overwrite(chosen => [...new Set(chosen)]);
}

export const idField = z.string().regex(/^[\w-]{1,64}$/);
export const idParams = z.object({id: idField});
export const dateField = z.iso.date(because('validation.date'));
export const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, because('validation.time'));
export const latField = z.number().min(-90).max(90);
export const lonField = z.number().min(-180).max(180);

/** Euros, as a number or as a person types them. */
export const priceField = z
    .union([z.number(), z.string().max(20)], because('validation.price'))
    .transform(given => parseEuros(String(given)))
    .pipe(z.number(because('validation.price')).max(MAX_PRICE_EUROS, because('validation.price')));

/** A number in a query string. Unlike coercion, it does not read an empty value as zero. */
export function queryNumber(rule: z.ZodNumber): z.ZodType<number, string> {
    return z.string().trim().min(1).transform(Number).pipe(rule);
}

export function limitField(usual: number): z.ZodDefault<z.ZodType<number, string>> {
    return queryNumber(z.number().int().min(1).max(MAX_PAGE_SIZE)).default(usual);
}

/** It may hold a restaurant's name, which takes many bytes in some scripts. */
export const cursorField = z
    .string()
    .max(4000)
    .regex(/^[\w.:~-]*$/, because('validation.cursor'))
    .optional();
export const pageQuery = z.object({limit: limitField(30), cursor: cursorField});

export function listOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString>}> {
    return z.object({items: z.array(item), nextCursor: z.string().optional()});
}

export interface Page<Item> {
    items: Item[];
    nextCursor?: string;
}

export const errorSchema = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
