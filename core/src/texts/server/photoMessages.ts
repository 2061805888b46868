export const en = {
    tooManyPhotos: 'A restaurant has at most {{count}} photos. Remove one first.',
    photoTooLarge: 'A photo can be at most 10 MB and 50 megapixels.',
    photoUnreadable: 'This is not a photo that can be read. Use JPEG, PNG or WebP.',
};

export const fr: typeof en = {
    tooManyPhotos: 'Un restaurant a {{count}} photos au plus. Retirez-en une d’abord.',
    photoTooLarge: 'Une photo fait au plus 10 Mo et 50 mégapixels.',
    photoUnreadable: 'Cette photo est illisible. Utilisez le format JPEG, PNG ou WebP.',
};
