const {startSpeedTest, watchHouseAd} = require('../support/measurementSteps');

const completeSpeedTest = app => startSpeedTest(app, 10000);

module.exports = [
  {name: 'first-use', run: app => app.press(app.t('speed:tile.title'))},
  {
    name: 'running',
    outcomes: {net: 'jitteryLink'},
    run: app => startSpeedTest(app, 1500),
  },
  {
    name: 'result',
    isMain: true,
    samples: ['weekOfRuns'],
    run: completeSpeedTest,
  },
  {
    name: 'slow-premium',
    samples: ['premium'],
    outcomes: {net: 'slowLink'},
    run: completeSpeedTest,
  },
  {
    name: 'rate-limited',
    samples: ['weekOfRuns'],
    outcomes: {net: 'http429'},
    run: completeSpeedTest,
  },
  {name: 'offline', outcomes: {connection: 'offline'}, run: startSpeedTest},
  {name: 'cellular', outcomes: {connection: 'cellular'}, run: startSpeedTest},
  {
    name: 'limit',
    isMain: true,
    samples: ['fiveSpeedTestsToday'],
    run: startSpeedTest,
  },
  {
    name: 'ad',
    isMain: true,
    samples: ['fiveSpeedTestsToday'],
    run: app => watchHouseAd(app, 6000),
  },
  {
    name: 'ad-finished',
    samples: ['fiveSpeedTestsToday'],
    run: app => watchHouseAd(app, 15000),
  },
  {
    name: 'ad-skipped',
    samples: ['fiveSpeedTestsToday'],
    async run(app) {
      await watchHouseAd(app, 0);
      await app.press(app.t('speed:ad.close'));
      await app.waitForText(app.t('speed:adOutcome.skipped'));
    },
  },
].map(scenario => ({...scenario, hasFakeClock: true}));
