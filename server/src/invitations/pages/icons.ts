function drawn(path: string): string {
    return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}

export const ICONS = {
    cutlery: drawn('M5 3v6a3 3 0 0 0 6 0V3M8 3v18M19 21V3c-3 2-4 6-4 11h4'),
    call: drawn('M5 3h4l2 5-2.5 2a12 12 0 0 0 5.5 5.5L16 13l5 2v4a2 2 0 0 1-2 2A17 17 0 0 1 3 5a2 2 0 0 1 2-2'),
    directions: drawn('M21 3 3 11l8 2 2 8z'),
    calendar: drawn('M4 5h16v16H4zM4 10h16M8 3v4M16 3v4'),
    cancelled: drawn('M4 5h16v16H4zM8 3v4M16 3v4M9 11l6 6M15 11l-6 6'),
    reload: drawn('M20 12a8 8 0 1 1-3-6.2M17 2v4h-4'),
    clock: drawn('M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3 2'),
    warning: drawn('M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 8v5M12 16v.1'),
};
