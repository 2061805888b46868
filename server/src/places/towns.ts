import type {Position} from '@dailymenu/core/distance';
import {readFileSync} from 'node:fs';
import {packageFile} from '../packageFile';

/** A commune, or an arrondissement of Paris, Lyon or Marseille. */
export interface Town extends Position {
    /** The INSEE code. */
    code: string;
    /** "Nancy", "Lyon 2e". */
    name: string;
    postcodes: string[];
    population: number;
    /** For an arrondissement, its commune's code. */
    partOf?: string;
    /** Of the communes that merged into this one. */
    former?: {names: string[]; codes: string[]};
    /** For a village with no known position: the town whose position it borrows. */
    locatedThrough?: string;
}

export interface Gazetteer {
    /** Largest first. */
    towns: Town[];
    /** Names by number. */
    departments: Record<string, string>;
}

/** Written by the build. */
export const GAZETTEER_FILE = packageFile('dist/server/towns.json');

export function readGazetteer(): Gazetteer {
    return JSON.parse(readFileSync(GAZETTEER_FILE, 'utf8'));
}

export function isOverseas(townCode: string): boolean {
    return townCode >= '97';
}

export function departmentOf(townCode: string): string {
    return townCode.slice(0, isOverseas(townCode) ? 3 : 2);
}

/** The towns with a position of their own, largest first. Arrondissements stand in for their city. */
export function locatedTowns(towns: Town[] = readGazetteer().towns): Town[] {
    const divided = new Set(towns.map(town => town.partOf));
    return towns.filter(town => !town.locatedThrough && !divided.has(town.code));
}
