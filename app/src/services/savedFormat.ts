import * as v from 'valibot';
import {ANSWERS_VERSION, withAddedFields} from './olderAnswers';

/** Valibot, because it runs at start-up: zod, which the forms load later, is several times its size. */
export type SavedSchema<Data> = v.GenericSchema<unknown, Data>;

interface SavedFormat<Data> {
    serialize(data: Data): string;
    /** Undefined for nothing, for what is damaged and for another version: the app then starts without it. */
    deserialize(text: string | null): Data | undefined;
}

/** How the device keeps data: as JSON that must fit `schema`, with a `version` to raise when its shape changes. */
export function savedFormat<Data extends object>(schema: SavedSchema<Data>, version: number): SavedFormat<Data> {
    return {
        serialize: data => JSON.stringify({...data, version, answers: ANSWERS_VERSION}),
        deserialize(text) {
            try {
                const {version: found = 0, answers, ...saved} = JSON.parse(text ?? '');
                const data = answers === ANSWERS_VERSION ? saved : JSON.parse(JSON.stringify(saved), withAddedFields);
                return found === version && v.is(schema, data) ? (data as Data) : undefined;
            } catch {
                return undefined;
            }
        },
    };
}

/** For an answer of the server, whose whole schema is in `core/api`: checks the named parts alone. */
export function savedAnswer<Answer>(parts: {[Key in keyof Answer]?: v.GenericSchema}): SavedSchema<Answer> {
    const schema = v.object(parts as v.ObjectEntries);
    return v.custom<Answer>(saved => v.is(schema, saved));
}
