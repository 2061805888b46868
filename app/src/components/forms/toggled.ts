/** The list without that value if it has it, and with it otherwise. */
export function toggled<Value>(chosen: Value[], value: Value): Value[] {
    return chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value];
}
