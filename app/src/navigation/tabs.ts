export const TABS = {
    nearby: {root: 'Nearby/List', icon: 'location-dot'},
    match: {root: 'Match/Deck', icon: 'shuffle'},
    myMenus: {root: 'MyMenus/Home', icon: 'star'},
    profile: {root: 'Profile/Home', icon: 'user'},
} as const;

export type Tab = keyof typeof TABS;

export const TAB_NAMES = Object.keys(TABS) as Tab[];
