import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

const APP = ['mobile/**', 'dev/app/**', 'test/app/**'];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.journey.ts'];

const UNSHIPPED = {
    regex: '^@leeward/(dev|test|bench)/|(^|/)\\.\\./(dev|test|bench)/',
    message: 'Shipped code never imports dev/, test/ or bench/.',
};
const PARENT = { regex: '^\\.\\./', message: 'Import another folder through "@/", so that layers can be checked.' };
const SERVER = { regex: '^@leeward/server', message: 'The app shares code with the server through core/ alone.' };
const HTTP = { regex: '^(axios$|@/services/http/)', message: 'Only a service talks to the HTTP client.' };
const SERVICES = { regex: '^@/services/', message: 'A screen or component reaches a service through a hook.' };
const HOOKS = { regex: '^@/hooks/', message: 'Hooks call this layer, never the reverse.' };
const VIEWS = { regex: '^@/(screens|components|providers)/', message: 'Views call this layer, never the reverse.' };
const SCREENS = { regex: '^@/screens/', message: 'A shared component knows no screen.' };
const HEROUI = { regex: '^heroui-native', message: 'HeroUI is wrapped once, in components/ui.' };
const ROUTES = { regex: '^(\\.|@/.*)/routes$', message: 'Routes call operations, never the reverse.' };

/** One layer and what it may not import. Of two layers that match a file, the later one decides. */
const layer = (files, ...patterns) => ({
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [UNSHIPPED, ...patterns] }] },
});

export default defineConfig(
    globalIgnores([
        '**/dist/',
        '.dist-under-test/',
        '**/.cache/',
        '**/.expo/',
        '.data/',
        'mobile/{ios,android}/',
        '**/uniwind-types.d.ts',
    ]),
    { files: APP.map((folder) => `${folder}/*.{ts,tsx}`), extends: [expo] },
    {
        files: ['**/*.{js,mjs,ts,tsx}'],
        extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
        plugins: imports.flatConfigs.recommended.plugins,
        languageOptions: { parserOptions: { project: 'tsconfig.source.json', tsconfigRootDir: import.meta.dirname } },
        settings: {
            'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
            'import/resolver': { typescript: { project: 'tsconfig.json' } },
            'import/ignore': ['node_modules'],
        },
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/naming-convention': [
                'error',
                { selector: 'interface', format: ['PascalCase'], prefix: ['I'] },
                { selector: 'typeAlias', format: ['PascalCase'], prefix: ['T'] },
            ],
            '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-duplicates': 'error',
            'import/no-named-as-default-member': 'off',
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
                    pathGroups: [
                        { pattern: '@leeward/**', group: 'external' },
                        { pattern: '@/**', group: 'internal' },
                    ],
                    pathGroupsExcludedImportTypes: ['builtin'],
                    alphabetize: { order: 'asc' },
                    'newlines-between': 'always',
                },
            ],
        },
    },
    {
        files: APP,
        languageOptions: { parserOptions: { project: 'mobile/tsconfig.json' } },
        settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    },
    {
        files: [...TESTS, '**/*.{js,mjs}'],
        extends: [typescript.configs.disableTypeChecked],
        rules: {
            '@typescript-eslint/explicit-function-return-type': 'off',
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
    {
        files: ['{core,server}/src/**/*.ts'],
        ignores: [...TESTS, 'server/src/platform/clock.ts'],
        rules: {
            'no-restricted-syntax': [
                'error',
                ...[
                    'MemberExpression[object.name="Date"][property.name="now"]',
                    'NewExpression[callee.name="Date"][arguments.length=0]',
                    'MemberExpression[property.name="defaultNow"]',
                ].map((selector) => ({ selector, message: 'Read the clock that was passed in.' })),
            ],
        },
    },

    layer(['core/src/**'], { regex: '^(node:|react|@leeward/|@/)', message: 'core/ has no I/O and no React.' }),
    layer(['server/**'], PARENT, ROUTES),
    layer(['server/src/features.ts'], PARENT),
    layer(['server/src/platform/**'], PARENT, { regex: '^@/(?!platform/)', message: 'The platform knows no feature.' }),
    layer(['server/src/*/tables.ts'], PARENT, {
        regex: '^(\\./|@/(?!platform/))(?!.*tables$)',
        message: 'Tables know only other tables.',
    }),
    layer(['mobile/{src,adapters}/**'], PARENT, SERVER, HEROUI, HTTP),
    layer(['mobile/src/{screens,navigation}/**'], PARENT, SERVER, HEROUI, HTTP, SERVICES),
    layer(['mobile/src/components/**'], PARENT, SERVER, HEROUI, HTTP, SERVICES, SCREENS),
    layer(['mobile/src/components/ui/**'], PARENT, SERVER, HTTP, SERVICES, SCREENS),
    layer(['mobile/src/hooks/**'], PARENT, SERVER, HEROUI, HTTP, VIEWS),
    layer(['mobile/src/services/**'], PARENT, SERVER, HEROUI, VIEWS, HOOKS),
    layer(['mobile/src/{stores,native,ports,config,constants,i18n}/**'], PARENT, SERVER, VIEWS, HOOKS, SERVICES),
);
