import type {Language} from './vocabulary';

const LOCALES: Record<Language, string> = {en: 'en-GB', fr: 'fr-FR'};

/** Intl formatters are slow to make and quick to use. */
function perLanguage<Formatter>(make: (locale: string) => Formatter): (language: Language) => Formatter {
    const made: Partial<Record<Language, Formatter>> = {};
    return language => (made[language] ??= make(LOCALES[language]));
}

const euros = perLanguage(locale => new Intl.NumberFormat(locale, {style: 'currency', currency: 'EUR'}));
const decimals = perLanguage(locale => new Intl.NumberFormat(locale, {maximumFractionDigits: 1}));
const days = {
    long: perLanguage(
        locale => new Intl.DateTimeFormat(locale, {weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC'}),
    ),
    short: perLanguage(
        locale => new Intl.DateTimeFormat(locale, {weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC'}),
    ),
};

export function formatPrice(price: number, language: Language): string {
    return euros(language).format(price);
}

export function formatNumber(value: number, language: Language): string {
    return decimals(language).format(value);
}

export function formatDistance(metres: number, language: Language): string {
    return metres < 1000 ? `${metres}\u00a0m` : `${formatNumber(metres / 1000, language)}\u00a0km`;
}

/** "Wednesday 6 January", or "Wed 6 Jan", for a YYYY-MM-DD date. */
export function formatDate(date: string, language: Language, length: keyof typeof days = 'long'): string {
    return days[length](language).format(new Date(`${date}T12:00:00Z`));
}

/** For a French date that starts a line. */
export function capitalised(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}
