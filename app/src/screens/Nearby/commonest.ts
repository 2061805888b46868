/** About two lines of chips. */
const MOST_SHOWN = 5;

/** The few options that give most menus, and none that gives nothing. */
export function commonest<Option>(
    options: readonly Option[],
    countOf: (option: Option) => number | undefined,
): Option[] {
    return options
        .filter(countOf)
        .sort((one, other) => (countOf(other) ?? 0) - (countOf(one) ?? 0))
        .slice(0, MOST_SHOWN);
}
