/** Gmail ignores dots, and has two domains. */
const GMAIL = ['gmail.com', 'googlemail.com'];

/** Where mail for an address ends up: `name+tag@` reaches `name@`. For counting alone, never for signing in. */
export function mailboxOf(email: string): string {
    const [name = '', domain = ''] = email.replace(/\+.*@/, '@').split('@');
    return GMAIL.includes(domain) ? `${name.replaceAll('.', '')}@${GMAIL[0]}` : `${name}@${domain}`;
}
