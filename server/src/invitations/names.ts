import {fold} from '@dailymenu/core/folding';

/** Folded. A single letter, or a word that ends with a full stop, is taken for a title or an initial too. */
const TITLES = /^(.|mme|mlle|me|mr|mrs|ms|miss|dr|pr|monsieur|madame|mademoiselle|docteur|professeur|maitre)$/;

/** The first name, or a title with the name that follows it: "M. Dupont". */
export function firstName(displayName: string): string {
    const words = displayName.split(/\s+/);
    const index = words.findIndex(word => !word.endsWith('.') && !TITLES.test(fold(word)));
    return (index < 0 ? words : words.slice(0, index + 1)).join(' ') || '?';
}

export function isSameName(one: string, other: string): boolean {
    return one === other || (fold(one) !== '' && fold(one) === fold(other));
}

export function goesBy(displayName: string, guestName: string): boolean {
    return [displayName, firstName(displayName)].some(name => isSameName(name, guestName));
}

/** For the host: whole names where first names would be confused, and a number where those are the same too. */
export function distinctNames(people: {name: string; fullName: string}[]): string[] {
    const shortNames = people.map(({name}) => fold(name));
    const names = people.map(({name, fullName}) =>
        shortNames.indexOf(fold(name)) === shortNames.lastIndexOf(fold(name)) ? name : fullName || name,
    );
    const folded = names.map(fold);
    return names.map((name, index) => {
        const before = folded.slice(0, index).filter(other => other === folded[index]).length;
        return before > 0 ? `${name} (${before + 1})` : name;
    });
}
