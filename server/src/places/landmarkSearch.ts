import type {Place} from '@dailymenu/core/api/places';
import {distanceM, type Position} from '@dailymenu/core/distance';
import {groupBy} from './grouping';
import {Lexicon} from './lexicon';
import {nearBonus, populationScore} from './prominence';
import type {Fit} from './townNames';
import {FIT_COST} from './townSearch';
import {LINKING_WORDS, spelledOut, wordsOf} from './words';

/** A station or a district. */
export interface Landmark extends Position {
    name: string;
    kind: 'station' | 'district';
    city: string;
    /** The city's. */
    population: number;
}

export interface LandmarkMatch {
    place: Place;
    fit: Fit;
    /** Comparable with a town's. */
    score: number;
}

interface Entry {
    landmark: Landmark;
    own: string[];
    /** With its city's, and those for its kind. */
    all: string[];
}

const KIND_WORDS = {station: ['gare', 'station', 'metro', 'rer', 'sncf'], district: ['quartier']};
/** A landmark comes after a town of 5,000 that has its name, and before a village. */
const MAX_POPULATION_SCORE = 3.6;
const MIN_LETTERS = 3;

const tellingWords = (words: string[]): string[] => words.map(spelledOut).filter(word => !LINKING_WORDS.has(word));

/** The words of its name, less its city's at the start: "Lyon Part-Dieu" is "part dieu". */
export function ownWords({name, city}: Landmark): string[] {
    const [words, cityWords] = [tellingWords(wordsOf(name)), tellingWords(wordsOf(city))];
    return cityWords.every((word, index) => words[index] === word) ? words.slice(cityWords.length) : words;
}

function fitOf({landmark, own, all}: Entry, typed: string[]): Fit | undefined {
    const last = typed.at(-1) as string;
    const isFinished = all.includes(last);
    const isTyped = (word: string): boolean => typed.includes(word) || (!isFinished && word.startsWith(last));
    if (!typed.slice(0, -1).every(word => all.includes(word)) || !all.some(word => word.startsWith(last))) {
        return undefined;
    }
    // A city's name alone asks for the city.
    if (!own.some(isTyped) && !KIND_WORDS[landmark.kind].some(word => typed.includes(word))) {
        return undefined;
    }
    return !isFinished ? 'letters' : own.every(isTyped) && (own.length > 0 || typed.length > 1) ? 'whole' : 'words';
}

/** Finds stations and districts by the words of their names, in any order. */
export class LandmarkSearch {
    private readonly byWord: Map<string, Entry[]>;
    private readonly lexicon: Lexicon;

    constructor(landmarks: Landmark[]) {
        const entries = landmarks.map(landmark => {
            const own = ownWords(landmark);
            return {landmark, own, all: [...own, ...tellingWords(wordsOf(landmark.city))]};
        });
        this.byWord = groupBy(entries, ({all}) => new Set(all));
        this.lexicon = new Lexicon([...this.byWord.keys()].sort());
        entries.forEach(({landmark, all}) => all.push(...KIND_WORDS[landmark.kind]));
    }

    find(words: string[], near?: Position): LandmarkMatch[] {
        // The last word may be unfinished: "de" for Denis.
        const typed = [...tellingWords(words.slice(0, -1)), ...words.slice(-1).map(spelledOut)];
        return this.candidates(typed).flatMap(entry => {
            const fit = fitOf(entry, typed);
            if (!fit) {
                return [];
            }
            const {name, kind, city, population, lat, lon} = entry.landmark;
            const size = populationScore(population);
            const score =
                Math.min(size - 1, MAX_POPULATION_SCORE + size / 100) +
                (near ? nearBonus(distanceM(near, {lat, lon})) : 0) -
                FIT_COST[fit];
            return {place: {label: name, kind, city, postcode: null, lat, lon}, fit, score};
        });
    }

    /** Those that hold the rarest finished word, or else a word that starts like the last. */
    private candidates(typed: string[]): Entry[] {
        const finished = typed
            .slice(0, -1)
            .flatMap(word => (Object.values(KIND_WORDS).flat().includes(word) ? [] : [this.byWord.get(word) ?? []]));
        const last = typed.at(-1) ?? '';
        if (finished.length > 0 || last.length < MIN_LETTERS) {
            return finished.sort((a, b) => a.length - b.length)[0] ?? [];
        }
        const {from, to} = this.lexicon.startingWith(last);
        return [...new Set(this.lexicon.words.slice(from, to).flatMap(word => this.byWord.get(word) ?? []))];
    }
}
