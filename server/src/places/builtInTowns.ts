import {readFileSync, writeFileSync} from 'node:fs';
import {packageFile} from '../packageFile';
import type {Landmark} from './landmarkSearch';
import {spellingColumns, type SpellingColumns} from './townNames';
import type {Gazetteer} from './towns';
import {postcodeColumns, type PostcodeColumns} from './townSearch';
import {townColumns, type TownColumns} from './townTable';

/** The gazetteer as a search needs it. The build works it out, which would be most of a server's start. */
interface BuiltInTowns extends Pick<Gazetteer, 'departments'> {
    towns: TownColumns;
    spellings: SpellingColumns;
    postcodes: PostcodeColumns;
    landmarks: Landmark[];
}

const FILE = packageFile('dist/server/townSearch.json');

export function writeBuiltInTowns({towns, departments}: Gazetteer, landmarks: Landmark[]): void {
    const built: BuiltInTowns = {
        departments,
        towns: townColumns(towns),
        spellings: spellingColumns(towns),
        postcodes: postcodeColumns(towns),
        landmarks,
    };
    writeFileSync(FILE, JSON.stringify(built));
}

export function readBuiltInTowns(): BuiltInTowns {
    return JSON.parse(readFileSync(FILE, 'utf8'));
}
