const { portModules } = require('./ports.config');

/** Packages that are published as ES modules, Flow or TypeScript, by the start of their names. */
const UNCOMPILED = [
    '@?expo',
    '@?react-native',
    '@gorhom',
    '@react-navigation',
    '@sentry',
    'heroui-native',
    'lucide-react-native',
    'standard-navigation',
    'uniwind',
];

/** Metro handles `import()` itself; Jest needs it turned into `require`. */
const DYNAMIC_IMPORT = '@babel/plugin-transform-dynamic-import';

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>', '<rootDir>/../test/app'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/../test/app/setup.js'],
    moduleNameMapper: {
        ...Object.fromEntries([...portModules].map(([name, file]) => [`^${name}$`, file])),
        '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            { caller: { name: 'metro', bundler: 'jest', platform }, plugins: [DYNAMIC_IMPORT] },
        ],
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED.join('|')})`,
        '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
});

// The first test of a file also pays for compiling what it renders.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
