import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** The E.164 form of a number typed the French or the international way; null when it is not a valid number. */
export function toE164(typed: string): string | null {
    const phone = parsePhoneNumberFromString(typed.trim(), {defaultCountry: 'FR', extract: false});
    return phone?.isValid() ? phone.number : null;
}

/** A French number as the French write it, any other with its country code. */
export function formatPhone(e164: string): string {
    return e164.startsWith('+33')
        ? `0${e164.slice(3)}`.replace(/\d\d(?!$)/g, '$& ')
        : (parsePhoneNumberFromString(e164)?.formatInternational() ?? e164);
}
