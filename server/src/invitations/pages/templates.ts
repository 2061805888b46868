import type {MapsApp} from '@dailymenu/core/directions';
import * as linkPages from '@dailymenu/core/texts/server/linkPages';
import type {Language} from '@dailymenu/core/vocabulary';
import {Eta} from 'eta';
import {hash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {packageFile} from '../../packageFile';
import {PICTURE_SIZE} from '../previews/content';
import {ICONS} from './icons';

/** What a page depends on besides its subject. */
export interface Visit {
    language: Language;
    publicUrl: string;
    mapsApp: MapsApp;
    isSample: boolean;
    /** In Paris. */
    today: string;
}

export interface Page {
    status: number;
    html: Buffer;
}

/** What a page says of itself to tabs, search engines and chats. */
export interface Head {
    title: string;
    description: string;
    indexable?: boolean;
    shared?: Record<'url' | 'pictureUrl' | 'phoneApp' | 'browserApp', string>;
}

// Templates that are loaded under a name spare each rendering the resolving of paths.
const eta = new Eta({autoEscape: true});
for (const file of readdirSync(packageFile('server/assets/pages')).filter(name => name.endsWith('.eta'))) {
    eta.loadTemplate(`@${basename(file, '.eta')}`, readFileSync(packageFile(`server/assets/pages/${file}`), 'utf8'));
}

function readStyle(name: string): string {
    const css = ['page', name].map(each => readFileSync(packageFile(`server/assets/pages/${each}.css`), 'utf8'));
    return css.join('').replace(/\/\*.*\*\/|;?\n\s*(?=\})|\n\s*|(?<=[:,]) | (?=\{)/g, '');
}

/** A vote's five menus leave no room for rules that it does not use. */
const STYLES = {place: readStyle('place'), vote: readStyle('vote')};

export const LOGO = {path: '/logo.svg', svg: readFileSync(packageFile('server/assets/pages/logo.svg'))};

const brandWith = (css: string): Buffer => Buffer.from(eta.render('@layoutBrand', {css, logo: LOGO.path}));

/** Half of every page, encoded once. */
const BRANDS = {place: brandWith(STYLES.place), vote: brandWith(STYLES.vote)};

const styleHashes = Object.values(STYLES).map(css => `'sha256-${hash('sha256', css, 'base64')}'`);

export const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    `style-src ${styleHashes.join(' ')}`,
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
].join('; ');

export function render(template: string, {language}: Visit, values: object): string {
    return eta.render(`@${template}`, {icons: ICONS, words: linkPages[language], ...values});
}

/** Eta's own `layout` and `include` copy all of a template's values, which takes longer than rendering them. */
export function inLayout(
    visit: Visit,
    {title, description, indexable, shared}: Head,
    body: string,
    style: keyof typeof STYLES = 'place',
): Buffer {
    const {language, isSample} = visit;
    const head = {language, title, description, indexable, shared, picture: PICTURE_SIZE};
    return Buffer.concat([
        Buffer.from(render('layoutHead', visit, head)),
        BRANDS[style],
        Buffer.from(render('layoutBody', visit, {isSample, shared, body})),
    ]);
}
