import {defineConfig} from 'vitest/config';

const databases = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

// A zone far from Paris shows up any use of the host's.
const TZ = 'America/Los_Angeles';

// Loading the server anew would cost each file seconds, and it keeps no state in its modules.
const everyProject = {isolate: false, restoreMocks: true, testTimeout: 120_000, hookTimeout: 120_000};

export default defineConfig({
    test: {
        globalSetup: 'server/test/support/buildOnce.ts',
        maxWorkers: 2,
        projects: [
            {test: {...everyProject, name: 'core', include: ['core/test/**/*.test.ts'], env: {TZ}}},
            ...databases.map(name => ({
                test: {
                    ...everyProject,
                    name,
                    include: ['server/test/**/*.test.ts'],
                    // These touch no database, or choose their own.
                    exclude: name === 'sqlite' ? [] : ['**/*.once.test.ts'],
                    env: {TZ, TEST_DATABASE: name},
                },
            })),
        ],
    },
});
