const TYPED_PRICE = /^€?\s*(\d+)(?:\s*[.,€]\s*(\d{1,2})?)?\s*(?:€|eur(?:os?)?)?$/i;

export function toCents(euros: number): number {
    return Math.round(euros * 100);
}

export function toEuros(cents: number): number {
    return cents / 100;
}

/** A word joiner keeps the signs on one line. */
export function priceBandSigns(band: number): string {
    return [...'€'.repeat(band)].join('\u2060');
}

/** Reads a price as people type it (`14,50`, `14.5`, `14€50`, `14,50 €`); null when it is not one. */
export function parseEuros(typed: string): number | null {
    const parts = TYPED_PRICE.exec(typed.trim());
    return parts ? Number(`${parts[1]}.${parts[2] ?? 0}`) : null;
}
