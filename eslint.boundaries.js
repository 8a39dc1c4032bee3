export const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Source code never imports dev/ or test/. An entry point hands fakes in.',
};

const DAYJS_TIMEZONE = {
  group: ['dayjs/plugin/timezone*'],
  message: 'The timezone plugin returns Invalid Date on Hermes. Use zonedTime.ts.',
};

const IMPURE_MODULES = {
  regex: '^(?!\\.|(dayjs|fastest-levenshtein|pure-rand|zod)(/|$))',
  message: 'The domain package imports no React, Node or network module.',
};

const DEVICE_LIBRARIES = {
  group: [
    '**/platform/native/**',
    '@react-native-community/*',
    '@react-native-firebase/*',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-iap',
    'react-native-keychain',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-notifications',
    'react-native-notify-kit',
    'react-native-video',
    'uuid',
  ],
  message: 'Only src/platform/native/ imports a device library. Use the Platform object.',
};

const FEATURES = {
  group: ['**/app/**', '**/features/**'],
  message: 'Shared code imports no feature.',
};

const APP_STATE = {
  group: [
    'jotai',
    '@tanstack/*',
    '**/account/**',
    '**/navigation/**',
    '**/platform/**',
    '**/sync/**',
  ],
  message: 'A ui/ component receives everything through props.',
};

const OTHER_FEATURE_SCREENS = {
  regex: '^\\.\\./\\w+/\\w+(Screen|Page)\\.tsx$|/app/',
  message: 'A feature never imports the screen of another feature. Navigate to its route.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [DEVELOPMENT_CODE, DAYJS_TIMEZONE, ...patterns] },
    ],
  },
});

const MISSING_ON_HERMES = 'Hermes lacks this API or implements it differently.';

/** A later entry replaces the patterns of an earlier one for the files that both match. */
export const boundaryConfigs = [
  restrictImports(['{apps,packages,tools}/*/src/**', 'apps/mobile/index.js'], []),
  restrictImports(['packages/domain/src/**'], [IMPURE_MODULES]),
  restrictImports(['apps/studio/src/features/**'], [OTHER_FEATURE_SCREENS]),
  restrictImports(['apps/mobile/src/**'], [DEVICE_LIBRARIES, FEATURES]),
  restrictImports(['apps/mobile/src/app/**'], [DEVICE_LIBRARIES]),
  restrictImports(['apps/mobile/src/features/**'], [DEVICE_LIBRARIES, OTHER_FEATURE_SCREENS]),
  restrictImports(['apps/mobile/src/platform/native/**'], [FEATURES]),
  restrictImports(['apps/mobile/src/ui/**'], [DEVICE_LIBRARIES, FEATURES, APP_STATE]),
  {
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
          message: 'Import from the defining module instead of re-exporting it.',
        },
        {
          selector: 'MemberExpression[object.name=/^(jest|vi)$/][property.name=/^(mock|doMock)$/]',
          message: 'Hand the fake in instead of replacing a module.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/{api,domain}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'URL'].map((name) => ({ name, message: MISSING_ON_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'z', property: 'url', message: MISSING_ON_HERMES },
        { property: 'toSorted', message: MISSING_ON_HERMES },
        ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_ON_HERMES,
        })),
      ],
    },
  },
];
