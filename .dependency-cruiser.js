/** Each server folder may import only those before it. */
const serverOrder = [
  'platform',
  ...['users', 'photos', 'auth', 'notifications'].map((name) => `people/${name}`),
  ...[
    'places',
    'call-ups',
    'applications',
    'invitations',
    'waves',
    'publishing',
    'listing',
    'sharing',
    'chat',
    'discovery',
  ].map((name) => `matching/${name}`),
  ...[
    'provider',
    'follow-ups',
    'ledger',
    'wallet',
    'transfers',
    'payouts',
    'payments',
    'refunds',
    'bookings',
    'reminders',
    'checkout',
    'cancellations',
    'departures',
    'stuck-money',
    'audit',
  ].map((name) => `money/${name}`),
  ...['reviews', 'disputes', 'moderation', 'privacy'].map((name) => `trust/${name}`),
  'views',
];

const serverAreas = ['platform', 'people', 'matching', 'money', 'trust', 'views'];

const appOrder = ['shared', 'state', 'features', 'providers', 'app'];

function onlyEarlier(root, order) {
  return order.slice(0, -1).map((folder, place) => ({
    name: `${folder.replace('/', '-')}-imports-only-earlier-folders`,
    from: { path: `^${root}/${folder}/` },
    to: { path: `^${root}/(${order.slice(place + 1).join('|')})/` },
  }));
}

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'every-import-resolves', from: {}, to: { couldNotResolve: true } },
  {
    name: 'the-contract-stands-alone',
    from: { path: '^contract/' },
    to: { path: '^(app|server)/' },
  },
  { name: 'the-app-does-not-import-the-server', from: { path: '^app/' }, to: { path: '^server/' } },
  { name: 'the-server-does-not-import-the-app', from: { path: '^server/' }, to: { path: '^app/' } },
  {
    name: 'a-release-holds-no-stand-in',
    from: { path: '^(app|contract|server)/' },
    to: { path: '^(bench|dev|test)/' },
  },
  {
    name: 'features-do-not-import-each-other',
    from: { path: '^app/src/features/([^/]+)/' },
    to: { path: '^app/src/features/', pathNot: '^app/src/features/$1/' },
  },
  {
    name: 'adapters-are-handed-in',
    from: { path: '^app/src/', pathNot: '^app/src/adapters/' },
    to: { path: '^app/src/adapters/' },
  },
  ...onlyEarlier('server/src', serverAreas),
  ...onlyEarlier('server/src', serverOrder),
  ...onlyEarlier('app/src', appOrder),
];

export default {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    // Run from app/, where the `@/` alias is rooted.
    baseDir: import.meta.dirname,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${import.meta.dirname}/app/tsconfig.json` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
    skipAnalysisNotInRules: true,
  },
};
