/** Without tiles, the browser still draws pins and rings. */
export function canShowMap(): boolean {
    return true;
}
