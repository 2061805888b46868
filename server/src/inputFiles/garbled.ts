const GARBLED = new RegExp(
    [
        // Bytes that could not be read, or a letter that an earlier program could not write: "Cr?perie".
        String.raw`[\uFFFD\u0080-\u009F]|ï¿½|\p{L}\?\p{Ll}`,
        // UTF-8 read as Windows-1252: "CrÃªperie", "BÅ“uf", "lâ€™été". Portuguese keeps its "SÃO".
        String.raw`[ÃÂ][¡-¿€‚ƒ„…†‡ˆ‰Š‹ŒŽ“”•–—˜™š›œžŸ]|(?<!\p{Lu})[ÃÂ](?:\s|$)|Å[’“]|â[€‚]`,
        // UTF-8 read as Mac Roman, then DOS or Mac Roman read as Windows-1252: "Cr√™perie", "Caf‚ ", "CafŽ".
        String.raw`√[©®™†¥Æß¢âª]|\p{L}[‚ƒ†‡ˆ‰]|\p{Ll}[ŽŠ]`,
    ].join('|'),
    'u',
);

export const GARBLED_CAUSE = 'the file mixes two encodings, or was once saved in the wrong one';

/** Whether a text bears the marks of having been read in another encoding than its own. */
export function isGarbled(text: string): boolean {
    return GARBLED.test(text);
}
