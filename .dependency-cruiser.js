// The directions of imports, as docs/architecture.md draws them.

const PLATFORM = ['database', 'http', 'inputFiles', 'workers', '(?!server\\.ts)\\w+\\.ts'];

const SUBJECTS = [
    'accounts',
    'passkeys',
    'places',
    'restaurants',
    'photos',
    'menus',
    'saved',
    'notifications',
    'nearby',
    'bookings',
    'invitations',
    'discovery',
    'moderation',
];

/** From the ground up. A floor imports only itself and those below it. */
const FLOORS = [PLATFORM, ['searchIndex'], ...SUBJECTS.map(subject => [subject]), ['workflows'], ['assembly']];
const ENTRY_POINTS = ['commands', 'server\\.ts'];

const inServer = names => `^server/src/(${names.join('|')})(/|$)`;

const floorRules = FLOORS.map((floor, height) => ({
    name: `server-floor-${floor[0]}`,
    comment: 'What spans subjects belongs in workflows/.',
    from: {path: inServer(floor)},
    to: {path: '^server/src/', pathNot: inServer(FLOORS.slice(0, height + 1).flat())},
}));

export default {
    forbidden: [
        ...floorRules,
        {
            name: 'server-folder-without-floor',
            comment: 'Give a new folder its place in this file.',
            from: {path: '^server/src/', pathNot: inServer([...FLOORS.flat(), ...ENTRY_POINTS])},
            to: {},
        },
        {
            name: 'database-below-http',
            from: {path: '^server/src/(database|inputFiles|workers|\\w+\\.ts)', pathNot: inServer(['server\\.ts'])},
            to: {path: '^server/src/http/'},
        },
        {name: 'no-circle', from: {}, to: {circular: true}},
    ].map(rule => ({...rule, severity: 'error'})),
    options: {
        // A type that is imported ties two files together as much as a value does.
        tsPreCompilationDeps: true,
        includeOnly: '^(app|core|server)/src/',
        enhancedResolveOptions: {extensions: ['.ts', '.tsx'], exportsFields: ['exports']},
    },
};
