import js from '@eslint/js';
import a11y from 'eslint-plugin-jsx-a11y';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import {oneWriter} from './scripts/lint/oneWriter.js';

const forbid = (...patterns) => ({'@typescript-eslint/no-restricted-imports': ['error', {patterns}]});

const noServer = {regex: '(^@dailymenu|\\.\\.)/server(/|$)', message: 'Only the server imports the server.'};
const noApp = {regex: '(^@dailymenu|\\.\\.)/app(/|$)', message: 'Only the app imports the app.'};
const noPlatform = {regex: '^(node:|react|fastify|typeorm)', message: 'core runs on both sides: no React, no Node.'};
const noClient = {
    regex: '/services/api(/client)?$',
    allowTypeImports: true,
    message: 'A screen calls a query hook, which calls the client.',
};
const noTables = {regex: '(^typeorm|/tables)$', allowTypeImports: true, message: "A route calls its subject's logic."};
const noScreens = {regex: '^[./]+/screens/', message: 'What more than one area needs belongs outside the screens.'};
const noComponents = {
    regex: '^[./]+/components/',
    allowTypeImports: true,
    message: 'Only what draws imports a component.',
};
const noQueries = {regex: '^[./]+/queries/', message: 'A query calls a service, not the reverse.'};

// The types and the tests have all of these. A phone lacks them, or has half of them.
const message = 'Hermes or React Native does not provide this in full.';
const LACKING_GLOBALS = [
    'URL',
    'crypto',
    'structuredClone',
    'document',
    'location',
    'history',
    'navigator',
    'localStorage',
];
const LACKING_PROPERTIES = [
    {object: 'Intl', allowProperties: ['NumberFormat', 'DateTimeFormat', 'Collator']},
    {object: 'AbortSignal'},
    {property: 'throwIfAborted'},
    {property: 'formatToParts'},
];

export default defineConfig(
    globalIgnores(['**/dist/', 'app/android/', 'app/ios/', 'test-results/', 'dailymenu-data/']),
    js.configs.recommended,
    typescript.configs.strict,
    {
        languageOptions: {globals: globals.node},
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
            '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
        },
    },
    {
        files: ['*/src/**/*.{ts,tsx}', 'bench/**/*.ts'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                {allowExpressions: true, allowHigherOrderFunctions: true},
            ],
        },
    },
    {files: ['core/src/**'], rules: forbid(noServer, noApp, noPlatform)},
    {
        files: ['server/src/**'],
        ignores: ['server/src/clock.ts'],
        plugins: {server: {rules: {'one-writer': oneWriter}}},
        rules: {
            'server/one-writer': 'error',
            ...forbid(noApp),
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
                    message: 'Read the clock that is passed in.',
                },
            ],
        },
    },
    {files: ['server/src/**/routes.ts'], rules: forbid(noApp, noTables)},
    {
        files: ['app/**'],
        plugins: {'react-hooks': reactHooks},
        languageOptions: {globals: {__DEV__: 'readonly'}},
        rules: {
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
            // Metro loads pictures and lazy screens through require.
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
    {files: ['**/*.cjs'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
    {files: ['app/src/**'], rules: forbid(noServer)},
    {files: ['app/src/screens/**'], rules: forbid(noServer, noClient)},
    {files: ['app/src/components/**'], rules: forbid(noServer, noClient, noScreens)},
    {files: ['app/src/queries/**'], rules: forbid(noServer, noScreens, noComponents)},
    {files: ['app/src/services/**'], rules: forbid(noServer, noScreens, noComponents, noQueries)},
    {
        files: ['app/src/**/*.tsx'],
        plugins: {a11y},
        settings: {'jsx-a11y': {components: {View: 'div', Text: 'span', Touchable: 'button'}}},
        rules: {
            'a11y/aria-props': 'error',
            'a11y/aria-role': 'error',
            'a11y/no-aria-hidden-on-focusable': 'error',
            'a11y/role-has-required-aria-props': 'error',
            'a11y/role-supports-aria-props': 'error',
            'a11y/tabindex-no-positive': 'error',
        },
    },
    {
        files: ['{app,core}/src/**'],
        ignores: ['**/*.web.*', 'app/src/navigation/browser/**', 'app/src/components/maps/leaflet/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: "JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > [name.name='aria-label']",
                    message: 'On a phone, this component reads accessibilityLabel alone.',
                },
            ],
            'no-restricted-globals': ['error', ...LACKING_GLOBALS.map(name => ({name, message}))],
            'no-restricted-properties': ['error', ...LACKING_PROPERTIES.map(property => ({...property, message}))],
        },
    },
    {files: ['app/web/**', 'e2e/**'], languageOptions: {globals: {...globals.browser, ...globals.serviceworker}}},
    {
        files: ['**/test/**', 'e2e/**'],
        languageOptions: {globals: globals.jest},
        rules: {'@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-explicit-any': 'off'},
    },
);
