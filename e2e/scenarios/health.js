const {startHealthTest} = require('../support/measurementSteps');

const openHealthTest = app => app.press(app.t('health:tile.title'));
const testTarget = targetName => app => startHealthTest(app, targetName, 37000);

module.exports = [
  {name: 'first-use', run: openHealthTest},
  {name: 'with-history', samples: ['weekOfRuns'], run: openHealthTest},
  {
    name: 'running',
    outcomes: {net: 'unstableLink'},
    run: app => startHealthTest(app, 'Apple', 20000),
  },
  {name: 'good', run: testTarget('Google')},
  {name: 'high-latency', outcomes: {net: 'slowLink'}, run: testTarget('Steam')},
  {
    name: 'unstable',
    isMain: true,
    outcomes: {net: 'unstableLink'},
    run: testTarget('Apple'),
  },
  {
    name: 'high-jitter',
    outcomes: {net: 'jitteryLink'},
    run: testTarget('Google'),
  },
  {
    name: 'one-site-blocked',
    outcomes: {net: 'netflixBlocked'},
    run: testTarget('Netflix'),
  },
  {
    name: 'captive-portal',
    outcomes: {net: 'captivePortal'},
    run: testTarget('Google'),
  },
  {
    name: 'offline',
    outcomes: {connection: 'offline'},
    run: testTarget('Google'),
  },
  {
    name: 'stored-run',
    isMain: true,
    samples: ['weekOfRuns'],
    async run(app) {
      await openHealthTest(app);
      await app.press('Steam');
    },
  },
].map(scenario => ({...scenario, hasFakeClock: true}));
