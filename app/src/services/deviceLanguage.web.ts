export function deviceLanguages(): readonly string[] {
    return navigator.languages.map(tag => tag.slice(0, 2));
}
