export const en = {
    passkeyRefused: 'This passkey was not accepted. Sign in with an e-mailed code.',
    passkeyNotAdded: 'The passkey could not be added. Try again.',
    tooManyPasskeys: 'An account has at most {{count}} passkeys. Remove one first.',
};

export const fr: typeof en = {
    passkeyRefused: 'Cette clé d’accès n’a pas été acceptée. Connectez-vous avec un code par e-mail.',
    passkeyNotAdded: 'La clé d’accès n’a pas pu être ajoutée. Réessayez.',
    tooManyPasskeys: 'Un compte a {{count}} clés d’accès au plus. Retirez-en une d’abord.',
};
