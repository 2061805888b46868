import type {ParseKeys} from 'i18next';
import type {Tab} from './tabs';

/** A screen's params are its props. They are strings, since in the browser they live in the URL. */
export type Params = Record<string, string | undefined>;

export interface ScreenDefinition<Props = Params> {
    title: ParseKeys;
    /** False for a screen that draws its own header, with its own first-level heading. */
    topBar?: false;
    /** Its URL under /app, such as `/restaurants/:id`. Other params go in the query string. */
    path?: string;
    /** The tab that its URL opens in; Nearby by default. */
    tab?: Tab;
    /** Never set: it carries the type. */
    params?: Props;
}

/** An entry of the screen table: `defineScreen<{id: string}>({…})`. */
export function defineScreen<Props = Record<never, never>>(
    definition: ScreenDefinition<NoInfer<Props>>,
): ScreenDefinition<Props> {
    return definition;
}
