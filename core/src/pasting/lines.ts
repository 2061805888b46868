// What one line of a pasted menu is, in French or English.
import {fold, foldedWords} from '../folding';
import {parseEuros} from '../money';
import {COURSE_TYPES, type CourseType, type FormulaKind} from '../vocabulary';

const words = (list: string): string[] => list.split(' ');

const COURSE_WORDS: Record<CourseType, string[]> = {
    starter: words(
        'entree entrees starter starters appetizer appetizers appetiser appetisers commencer start antipasti',
    ),
    main: words('plat plats main mains suivre follow'),
    dessert: words('dessert desserts douceurs sweets pudding puddings finir terminer finish dolci'),
    drink: words('boisson boissons drink drinks beverages'),
};
/** They may surround a course's word, as in "Nos entrées du jour, au choix". */
const AROUND_A_COURSE = words(
    'a and au aux chaudes chauds choice choix course courses d day de des dish dishes du en et for froides froids ' +
        'fromage fromages cheese cheeses jour l la le les moment nos notre of or ou our pour principal principaux ' +
        'resistance s semaine seul only alone the to today un une week your ardoise vegetarien vegetariens vegetarian',
);
const OFFER_WORDS = words(
    'menu menus formule formules formula set prix price tarif complet complete full midi lunch dejeuner express cafe coffee seulement',
);

/** As in "E+P ou P+D". */
const INITIALS: Record<string, string> = {E: 'entrée', P: 'plat', D: 'dessert'};
const INITIAL = /\b[EPD](?= ?[+/] ?[EPD]\b)|(?<=\b[EPD] ?[+/] ?)[EPD]\b/g;

const DECORATION =
    /[\d#*]\ufe0f?\u20e3|\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|[\u{1f3fb}-\u{1f3ff}]|\ufe0f|\p{Cf}|\p{Cc}|[*_~]/gu;
const NUMBERING = /^(?:\d{1,2} ?[.)/:–-]|o) +/;
const LOOSE_START = /^[^\p{L}\p{N}("«“€+]+/u;
const LOOSE_END = /[^\p{L}\p{N})"»”€%]+$/u;
const AMOUNT = String.raw`€ ?\d{1,3}(?:[.,]\d{1,2})?|\d{1,3} ?€ ?\d\d(?!\d)|\d{1,3}(?:[.,]\d{1,2})? ?(?:€|eur(?:os?)?\b)|\d{1,3}[.,]\d\d$`;
const PRICE = new RegExp(String.raw`(?<!\d[.,]?)(${AMOUNT})`, 'i');
const SUPPLEMENT_WORD = String.raw`(?:en |de )?\b(?:suppl[ée]ment|supp?l?|extra)\b\.?`;
const SUPPLEMENT = new RegExp(
    String.raw`\(? ?(?:(?:\+|${SUPPLEMENT_WORD} ?(?:de|:|\+)?) ?(${AMOUNT})(?: ${SUPPLEMENT_WORD})?|(${AMOUNT}) ${SUPPLEMENT_WORD}) ?\)?`,
    'i',
);

const WEEKDAY = '(?:lun|mar|mercre|jeu|vendre|same)di|dimanche|(?:mon|tues|wednes|thurs|fri|satur|sun)day';
/** Titles, dates, greetings and contacts, once folded. */
const TALK = new RegExp(
    [
        `^(?:(?:ce|le|this) )?(?:${WEEKDAY})(?: (?:\\d.*|midi|lunch|[a-z]+ \\d.*))?$`,
        '^(?:(?:voici|here s|here is) )?(?:(?:au|le|la|l|notre|nos|votre|our|the|today s|daily|lunch) )*(?:menu|formules?|ardoise|suggestions?|specials?)(?:$| (?:du|de|d|des|midi|of|for|ce|\\d+)\\b)',
        '^(?:bonjour|bonsoir|coucou|salut|hello|hi|good morning|bon app|bon appetit|bonne (?:journee|degustation|semaine)|enjoy|merci|thanks?|a (?:bientot|tout|midi|tres vite)|see you|ce midi|aujourd hui|on vous attend|sur place|prix nets?|service compris)\\b',
        '\\b(?:reserv(?:er|ez|ations?)|book(?:ings?| now| a table)|https?|www)\\b',
        '(?:\\d ?){10}',
        '\\b\\d{1,2} ?h(?:\\d\\d)? (?:a )?\\d{1,2} ?h',
    ].join('|'),
);

export function trimmed(text: string): string {
    return text
        .replace(/\(\s*\)/g, '')
        .replace(/\s+/g, ' ')
        .replace(LOOSE_START, '')
        .replace(LOOSE_END, '');
}

/** Without its bullet, number, emoji and emphasis. The ornamental letters of social networks become plain ones. */
export function undecorated(line: string): string {
    const plain = line.replace(/[\u{1d400}-\u{1d7ff}]/gu, letter => letter.normalize('NFKC')).normalize();
    return trimmed(
        trimmed(plain.replace(/\t/g, ' – ').replace(DECORATION, ' '))
            .replace(NUMBERING, '')
            .replace(/^\+ (?=\D)/, ''),
    );
}

export function isTalk(line: string): boolean {
    const isDateAlone = !/\p{L}/u.test(line) && !PRICE.test(line.trim());
    return isDateAlone || /^\W*[#@]\p{L}/u.test(line) || TALK.test(fold(line));
}

/** The courses that a text names, if it says nothing else than these, `AROUND_A_COURSE` and the `allowed` words. */
function coursesNamed(text: string, allowed: string[] = []): CourseType[] | undefined {
    const others = foldedWords(text).filter(
        word => !AROUND_A_COURSE.includes(word) && !allowed.includes(word) && !/^\d$/.test(word),
    );
    const types = others.map(word => COURSE_TYPES.find(type => COURSE_WORDS[type].includes(word)));
    return types.every(type => type !== undefined) ? [...new Set(types)] : undefined;
}

/** The course that a line announces, as "Entrées" and "Plat du jour : aligot" do, and what follows on the line. */
export function readHeading(line: string): {type: CourseType; rest: string} | undefined {
    const [, label = line, rest = ''] = /^(.+?) ?(?::| [-–—=>→]+ ) ?(.*)$/.exec(line) ?? [];
    const [type, other] = coursesNamed(label) ?? [];
    return type && !other ? {type, rest: trimmed(rest)} : undefined;
}

export interface Offer {
    /** What the price buys. */
    of: 'menu' | 'formula' | CourseType;
    kind?: FormulaKind;
    euros: number;
}

function offerOf(label: string): Omit<Offer, 'euros'> | undefined {
    const named = coursesNamed(label, OFFER_WORDS)?.filter(type => type !== 'drink');
    const said = foldedWords(label);
    if (!named) {
        return undefined;
    }
    if (named.length === 3) {
        return said.includes('ou') || said.includes('or') ? {of: 'formula', kind: 'either'} : {of: 'menu'};
    }
    if (named.length === 2) {
        return {of: 'formula', kind: named.includes('dessert') ? 'mainDessert' : 'starterMain'};
    }
    if (said.some(word => /^(?:2|3)$/.test(word))) {
        return {of: said.includes('3') ? 'menu' : 'formula'};
    }
    if (named[0]) {
        return {of: named[0]};
    }
    if (said.some(word => /^(?:menu|complet|prix|price|tarif)/.test(word))) {
        return {of: 'menu'};
    }
    return said.some(word => word.startsWith('formul')) ? {of: 'formula'} : undefined;
}

/** The prices of a line that names no dish, such as "Entrée + plat 14 € / Menu complet 18 €". */
export function readOffers(line: string): Offer[] | undefined {
    const parts = line.replace(INITIAL, initial => INITIALS[initial] ?? initial).split(PRICE);
    const labels = parts.filter((_, index) => index % 2 === 0).map(trimmed);
    const amounts = parts.filter((_, index) => index % 2 === 1).map(parseEuros);
    const priceComesFirst = labels[0] === '';
    const offers = amounts.map((euros, index) => {
        const offer = offerOf(labels[priceComesFirst ? index + 1 : index] ?? '');
        return offer && euros !== null ? {...offer, euros} : undefined;
    });
    return offers.length > 0 && offers.every(offer => offer !== undefined) ? offers : undefined;
}

export interface PricedName {
    name: string;
    price?: number;
    supplement?: number;
}

export function readPricedName(text: string): PricedName {
    const euros = (amount?: string): number | undefined => parseEuros(amount ?? '') ?? undefined;
    const [, after, before] = SUPPLEMENT.exec(text) ?? [];
    const [start = '', price, ...end] = text.replace(SUPPLEMENT, ' ').trim().split(PRICE);
    const name = trimmed(
        `${trimmed(start.replace(/(?: à| for| at|\(|^only|^seulement) *$/i, ''))} ${trimmed(end.join('').replace(/^ *\)/, ''))}`,
    );
    return {name, price: euros(price), supplement: euros(after ?? before)};
}

/** "Tarte Tatin ou Mousse" is two dishes, but "Glace vanille ou café" is one: a second dish has a capital. */
export function alternativesIn(line: string): string[] {
    const bare = line.replace(/^(?:ou bien|ou|or)(?: +|$)|,? +(?:ou|or)$/gi, '');
    const isAllCapitals = bare === bare.toUpperCase();
    return isAllCapitals ? [bare] : bare.split(/,? (?:OU|OR|[•·|]) |,? (?:ou|or) (?=\p{Lu})(?![^(]*\))/u);
}

/** "Dessert du jour" and "Fromage ou dessert" can be headings, and can be dishes. */
export function mayBeDish(heading: string): boolean {
    return !heading.includes(':') && /jour|day|fromage|cheese/i.test(heading);
}

/** A line that goes on describing the dish above it. */
export function isContinuation(line: string): boolean {
    return /^\(.*\)$|^(?:servie?s? avec|accompagnée?s? d|served with|avec |with |et (?:sa|son|ses) )/i.test(line);
}
