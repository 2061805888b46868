export const en = {
    codeSubject: '{{code}} is your Daily Menu code',
    codeBody:
        'Your sign-in code is {{code}}\n\nIt works once, for {{minutes}} minutes. If you did not ask for it, ignore this message.\n',
};

export const fr: typeof en = {
    codeSubject: '{{code}} est votre code Daily Menu',
    codeBody:
        'Votre code de connexion est {{code}}\n\nIl est valable une fois, pendant {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez ce message.\n',
};
