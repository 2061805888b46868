import {LRUCache} from 'lru-cache';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {Font} from 'satori';
import {PICTURE_SIZE, versionOf, type Preview} from './content';

const CACHE_BYTES = 16 * 1024 * 1024;
const SUBSETS = ['latin', 'latin-ext', 'vietnamese', 'greek', 'cyrillic'];
/** What those subsets lack would be drawn as empty boxes. */
const UNDRAWABLE = /[^\s -~¡-ɏΆ-ώЀ-џḀ-ỿ–—‘’“”•…€]/gu;
const COLOURS = {background: '#FFFFFF', text: '#14171C', muted: '#565E6B', divider: '#D9DCE2', primary: '#0B57D0'};

type Style = Record<string, string | number>;

interface Box {
    type: 'div';
    key: null;
    props: {style: Style; children: string | Box[]};
}

function box(style: Style, children: Box[]): Box {
    return {type: 'div', key: null, props: {style: {display: 'flex', ...style}, children}};
}

function drawable(words: string): string {
    return words.replace(UNDRAWABLE, '').replace(/\s+/g, ' ').trim();
}

function text(style: Style, words: string): Box {
    const whole = {display: 'block', wordBreak: 'break-word', ...style};
    return {type: 'div', key: null, props: {style: whole, children: drawable(words)}};
}

function onePlace({name, line, price, fallbackName}: Preview): Box {
    const title = drawable(name) || fallbackName;
    const titleSize = title.length > 44 ? 54 : title.length > 22 ? 68 : 88;
    return box({flexGrow: 1, flexDirection: 'column', justifyContent: 'center', padding: '0 72px 12px'}, [
        text({fontSize: titleSize, fontWeight: 700, lineHeight: 1.15, letterSpacing: -1.5, lineClamp: 3}, title),
        box({height: 3, margin: '36px 0', background: COLOURS.divider}, []),
        box({alignItems: 'center', gap: 48}, [
            text({flex: 1, fontSize: 46, lineClamp: 2, color: price ? COLOURS.text : COLOURS.muted}, line),
            text({flexShrink: 0, fontSize: 72, fontWeight: 700, letterSpacing: -1.5}, price),
        ]),
    ]);
}

function severalPlaces({options = [], fallbackName}: Preview): Box {
    const size = options.length > 3 ? 36 : 50;
    const rows = options.map(({name, line, price}, index) =>
        box({flex: 1, alignItems: 'center', gap: 28, borderTop: `${index ? 2 : 0}px solid ${COLOURS.divider}`}, [
            box(
                {flexShrink: 0, width: size, height: size, borderRadius: 8, border: `4px solid ${COLOURS.primary}`},
                [],
            ),
            box({flex: 1, minWidth: 0, flexDirection: 'column'}, [
                text({fontSize: size, fontWeight: 700, lineClamp: 1}, drawable(name) || fallbackName),
                text({fontSize: size * 0.72, lineClamp: 1, color: COLOURS.muted}, line),
            ]),
            text({flexShrink: 0, fontSize: size * 1.1, fontWeight: 700}, price),
        ]),
    );
    return box({flexGrow: 1, flexDirection: 'column', padding: '6px 72px 12px'}, rows);
}

function layOut(preview: Preview): Box {
    const {when, name, options, sampleTag} = preview;
    const band = {alignItems: 'center', justifyContent: 'space-between', height: 136, padding: '0 72px'};
    return box({...PICTURE_SIZE, flexDirection: 'column', background: COLOURS.background, color: COLOURS.text}, [
        box({...band, background: COLOURS.primary, color: COLOURS.background}, [
            box({flexDirection: 'column'}, [
                text({fontSize: 44, fontWeight: 700}, options ? name : when),
                ...(options ? [text({fontSize: 32}, when)] : []),
            ]),
            text({fontSize: 30}, sampleTag ? `Daily Menu · ${sampleTag}` : 'Daily Menu'),
        ]),
        options ? severalPlaces(preview) : onePlace(preview),
    ]);
}

function loadFonts(): Promise<Font[]> {
    const {resolve} = createRequire(import.meta.url);
    return Promise.all(
        SUBSETS.flatMap(subset =>
            ([400, 700] as const).map(async weight => ({
                // satori falls back from one family to the next, but not within one.
                name: `Inter ${subset}`,
                weight,
                data: await readFile(resolve(`@fontsource/inter/files/inter-${subset}-${weight}-normal.woff`)),
            })),
        ),
    );
}

/** Draws each distinct preview once, as a PNG. The libraries and fonts load with the first. */
export function previewPainter(): (preview: Preview) => Promise<Buffer> {
    let fonts: Font[] | undefined;
    const pictures = new LRUCache<string, Buffer, Preview>({
        max: 1000,
        maxSize: CACHE_BYTES,
        sizeCalculation: picture => picture.length,
        ignoreFetchAbort: true,
        async fetchMethod(_version, _stale, {context: preview}) {
            const [{default: satori}, {default: sharp}] = await Promise.all([import('satori'), import('sharp')]);
            fonts ??= await loadFonts();
            const svg = await satori(layOut(preview), {...PICTURE_SIZE, fonts});
            return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
        },
    });
    return preview => pictures.forceFetch(versionOf(preview), {context: preview});
}
