import fc from 'fast-check';
import {expect, test} from 'vitest';
import {browserAppPath, parseLink, phoneAppLink, webLink, type Link} from '../src/links';

const SERVER = 'https://menu.example';
const seeded = {seed: 4, numRuns: 500};
const key = fc.stringMatching(/^[\w-]{1,64}$/);
const anyLink = fc.oneof(
    key.map((id): Link => ({kind: 'restaurant', id})),
    key.map((token): Link => ({kind: 'invitation', token})),
);

test('every form of a link reads back, whatever a chat adds to it', () => {
    const added = fc.constantFrom('', '/', '.', ').', ' !', '…', '%C2%A0%C2%BB', '?utm_source=a&b=/i/c', '/?x#y', '#_');
    fc.assert(
        fc.property(anyLink, added, (link, tail) => {
            const path = browserAppPath(link);
            for (const url of [webLink(SERVER, link), webLink(`${SERVER}/`, link), phoneAppLink(link), SERVER + path]) {
                expect(parseLink(url + tail, [SERVER])).toEqual(link);
            }
            expect(parseLink(path + tail)).toEqual(link);
        }),
        seeded,
    );
});

test('whatever follows the prefix, a key that comes out is safe to put in a path', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'}), fc.webPath()), junk => {
            const link: any = parseLink(`${SERVER}/i/${junk}`, [SERVER]);
            expect(link.kind === 'malformed' || /^[\w-]{1,64}$/.test(link.token)).toBe(true);
        }),
        seeded,
    );
});

test.each([
    ['HTTPS://Menu.Example:443/r/abc', {kind: 'restaurant', id: 'abc'}],
    [' dailymenu:///i/abc\n', {kind: 'invitation', token: 'abc'}],
    [`${SERVER}/i/`, {kind: 'malformed'}],
    ['dailymenu://r', {kind: 'malformed'}],
    [`${SERVER}/r/abc/../me`, {kind: 'malformed'}],
    [`${SERVER}/i/${'a'.repeat(65)}`, {kind: 'malformed'}],
    [`${SERVER}/app/`, null],
    [`${SERVER}/restaurants/abc`, null],
    ['https://menu.example.other.example/r/abc', null],
    ['https://menu.example@other.example/r/abc', null],
    ['ftp://menu.example/r/abc', null],
    ['dailymenu://', null],
    ['', null],
])('%j reads as %j', (url, expected) => {
    expect(parseLink(url, [SERVER])).toEqual(expected);
});
