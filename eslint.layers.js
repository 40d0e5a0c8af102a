// A folder imports only from those after it in its list, so no two folders import each other.
const LAYERS = {
  'backend/src': `
    commands
    checkout payments statements accounts
    orders
    cart favorites recipients support
    catalog rewards refunds
    live auth
    messages media pages tables
    postgres
    store gateway mail sms http settings`,
  'mobile/src': `
    navigation
    screens
    components
    hooks
    store
    services
    theme i18n config types`,
};

const layerZones = Object.entries(LAYERS).flatMap(([root, list]) => {
  const folders = list.match(/\S+/g).map((folder) => `${root}/${folder}`);
  return folders.slice(1).map((target, index) => ({ target, from: folders.slice(0, index + 1) }));
});

export const zones = [
  ...layerZones,
  { target: 'core', from: ['backend', 'mobile'] },
  { target: 'mobile', from: 'backend' },
  { target: 'backend', from: 'mobile' },
  { target: ['core', 'backend', 'mobile'], from: 'dev', message: 'Stand-ins are handed in.' },
  {
    target: 'backend/src/!(postgres|commands)/**',
    from: 'backend/src/postgres',
    message: 'Use cases know only the Store interface.',
  },
];
