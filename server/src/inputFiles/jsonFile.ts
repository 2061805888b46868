import {JSONParser} from '@streamparser/json';
import {unreadable} from './textFile';

export type JsonObject = Record<string, unknown>;

/** Where GeoJSON, Overpass and open-data portals keep their rows, when the file is not a list itself. */
const LISTS = ['features', 'elements', 'results', 'records', 'result.records', 'values', 'data', 'items'];

export const isObject = (value: unknown): value is JsonObject =>
    typeof value === 'object' && value !== null && !Array.isArray(value);

/** By its start. A sequence of GeoJSON texts puts the character RS before each. */
export const isJson = (start: string): boolean => /^\s*(\{|\[\s*[{\]])/.test(start.replace('\u001E', ''));

/** The items of a JSON file's list, a few hundred at a time. An object with no list is one, as in a line each. */
export async function* readJsonItems(
    path: string,
    text: AsyncIterable<string>,
    isList: boolean,
): AsyncGenerator<unknown[]> {
    const paths = isList ? ['$.*'] : ['$', ...LISTS.map(list => `$.${list}.*`)];
    const parser = new JSONParser({paths, separator: ''});
    const items: unknown[] = [];
    let [count, hasList] = [0, false];
    parser.onValue = ({value, parent, stack}) => {
        if (Array.isArray(parent)) {
            hasList = true;
            // Taken out of its list, so that the file is never held whole.
            items.push(parent.pop());
        } else if (stack.length === 0 && isObject(value)) {
            if (/^runtime error/.test(String(value.remark))) {
                throw unreadable(path, `Overpass did not finish its answer (${JSON.stringify(value.remark)})`);
            }
            if (hasList || LISTS.some(list => Array.isArray(value[list]))) {
                return;
            }
            if (Object.values(value).some(each => Array.isArray(each) && isObject(each[0])) && !value.type) {
                throw unreadable(path, `it has no list of rows under ${LISTS.join(', ')}: keep the list alone`);
            }
            items.push(value);
        }
    };
    parser.onError = error => {
        const cause = error.message.replace(/\p{Cc}/gu, ' ').slice(0, 200);
        throw error.message.startsWith('Cannot read')
            ? error
            : unreadable(path, `it is not valid JSON after item ${count + items.length} (${cause})`);
    };
    for await (const piece of text) {
        parser.write(piece.replaceAll('\u001E', '\n'));
        count += items.length;
        yield items.splice(0);
    }
    parser.end();
}
