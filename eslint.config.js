const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** What each folder of src may import, besides itself. */
const CORE = {
  yard: [],
  wording: ['yard'],
  records: ['wording', 'yard'],
  solver: ['yard'],
  'solver/searches': [],
  puzzles: ['solver', 'wording', 'yard'],
  transfer: ['records', 'wording', 'yard'],
  drawing: ['wording', 'yard'],
  sheet: ['drawing', 'wording', 'yard'],
};
const BELOW_SCREENS = {
  ...CORE,
  storage: ['records', 'wording', 'yard'],
  device: ['wording', 'yard'],
  ui: [],
  manual: ['ui', 'yard'],
  board: ['device', 'drawing', 'ui', 'wording', 'yard'],
};
const SCREENS = readdirSync(`${__dirname}/src/screens`).map((name) => [
  `screens/${name}`,
  ['parts', ...Object.keys(BELOW_SCREENS)],
]);
const MAY_IMPORT = {
  ...BELOW_SCREENS,
  parts: Object.keys(BELOW_SCREENS),
  ...Object.fromEntries(SCREENS),
  app: ['screens', 'parts', 'storage', 'ui', 'device', 'wording'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `src/${folder}`,
  from: 'src',
  except: [...new Set([folder, ...allowed])],
  message: `src/${folder} may import only from: ${[folder, ...allowed].join(', ')}.`,
}));

/** The only files that may know of the lead. All others ask yard/rules.ts and wording/rules.ts. */
const KNOW_THE_LEAD = [
  'yard/{one-lead/*,change.ts,layout.ts,rules.ts}',
  'solver/{one-lead/*,solver-for.ts}',
  'wording/one-lead.ts',
  'records/{layout,plan}.ts',
  'transfer/{backup/check-layout,roster/preview}.ts',
  'storage/documents/layout-documents.ts',
  'puzzles/ready-made*.ts',
  'parts/layout-form/{basics.tsx,draft.ts,read-draft.ts}',
  'screens/layout-editor/{track-row.tsx,track-plan/*}',
];
const OF_THE_LEAD = [
  'Identifier[name=/^(LEAD|leadLength|connected|holdOnLead|countLocoOnLead)$/]',
  'Literal[value=/(yard|wording).one-lead|^..one-lead./]',
];

/** The only files, besides a kind's own folders, that may ask which kind a layout is. */
const ASK_THE_KIND = [
  '{yard,solver}/**',
  '**/track-plan/*',
  'wording/{rules,faults}.ts',
  'records/plan.ts',
  'puzzles/{ready-made.ts,deal/station.ts}',
  'transfer/backup/check-layout.ts',
  'drawing/yard.ts',
  'sheet/compact.ts',
  'storage/documents/packed-steps.ts',
  'screens/{planner/planner,layout-editor/editor}-screen.tsx',
];
const FOR_ONE_KIND = 'This holds for one kind of layout only. Ask yard/rules or wording/rules.';

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'release', 'test-results', '.cache', '.expo']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type checker covers these, and they parse every dependency to find out.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // A schema and its type share a name. The type checker catches real clashes.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': [
        'error',
        ...NETWORK.map((name) => ({ name, message: 'The app makes no network request.' })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
      ],
    },
  },
  {
    files: Object.keys(CORE).map((folder) => `src/${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@?expo|node:)',
              message: 'This folder is plain TypeScript that runs in Node and on Hermes.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: KNOW_THE_LEAD.map((files) => `src/${files}`),
    rules: {
      'no-restricted-syntax': [
        'error',
        ...OF_THE_LEAD.map((selector) => ({ selector, message: FOR_ONE_KIND })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ASK_THE_KIND.map((files) => `src/${files}`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '/track-plan/', message: FOR_ONE_KIND },
            { regex: '^@/yard/', importNames: ['isTrackPlan', 'isDrive'], message: FOR_ONE_KIND },
          ],
        },
      ],
    },
  },
  {
    files: ['tests/**'],
    // A Jest mock's factory cannot use imports, and Playwright reads `({}, provide)` for fixtures.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
]);
