import type {Language} from '../vocabulary';

const NEAR = 'Near ';

/** The stored address of an imported restaurant that came with a position alone. */
export function addressNear(town: string): string {
    return NEAR + town;
}

/** An address as it is shown. Only "Near Le Mans" depends on the language: "Près du Mans". */
export function formatAddress(address: string, language: Language): string {
    if (language === 'en' || !address.startsWith(NEAR)) {
        return address;
    }
    return `Près de ${address.slice(NEAR.length)}`
        .replace(/^Près de Le /, 'Près du ')
        .replace(/^Près de Les /, 'Près des ')
        .replace(/^Près de (?=[AÂEÉÈIÎOUŒ]|Y[^aeiou])/, 'Près d’');
}
