import {writeFileSync} from 'node:fs';
import {writeBuiltInTowns} from '../src/places/builtInTowns';
import {GAZETTEER_FILE} from '../src/places/towns';
import {listLandmarks} from './landmarks';
import {buildGazetteer} from './towns';

/** Writes the towns, stations and districts that ship with the server. */
export function writeGazetteer(): void {
    const gazetteer = buildGazetteer();
    writeFileSync(GAZETTEER_FILE, JSON.stringify(gazetteer));
    writeBuiltInTowns(gazetteer, listLandmarks(gazetteer.towns));
}
