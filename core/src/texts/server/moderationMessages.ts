export const en = {
    reportNotFound: 'There is no such report.',
};

export const fr: typeof en = {
    reportNotFound: 'Ce signalement n’existe pas.',
};
