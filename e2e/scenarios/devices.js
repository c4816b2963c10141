const {
  openDevice,
  openDevices,
  openHistory,
  runScan,
  startScan,
} = require('../support/deviceSteps');
const {pressAfter} = require('../support/pressAfter');

const samples = ['threeScans'];

const openNas = app => openDevice(app, 'Attic NAS');

async function scanUntilTabletIsFound(app) {
  await startScan(app);
  await app.waitForText('kitchen-tablet');
}

async function openLatestScan(app) {
  await openHistory(app);
  await app.page.getByRole('button', {name: '192.168.1.0/24'}).first().click();
}

module.exports = [
  {name: 'home-tile', samples},
  {name: 'first-use', run: openDevices},
  {name: 'list', isMain: true, samples, run: openDevices},
  {
    name: 'running',
    samples,
    outcomes: {net: 'changedLan'},
    run: scanUntilTabletIsFound,
  },
  {
    name: 'stopped',
    outcomes: {net: 'changedLan'},
    run: pressAfter(scanUntilTabletIsFound, 'common:actions.stop'),
  },
  {
    name: 'resolving-names',
    outcomes: {net: 'fullLan'},
    async run(app) {
      await startScan(app);
      await app.waitForText(app.t('devices:scan.resolvingNames'));
    },
  },
  {name: 'finished', run: runScan},
  {name: 'isolated', outcomes: {net: 'emptyLan'}, run: runScan},
  {name: 'full-subnet', outcomes: {net: 'fullLan'}, run: runScan},
  {
    name: 'save-failed',
    outcomes: {keyValueStore: 'writeFails'},
    async run(app) {
      await startScan(app);
      await app.waitForText(app.t('devices:scan.saveFailed'));
    },
  },
  {
    name: 'load-failed',
    samples,
    async run(app) {
      await app.setOutcome('keyValueStore', 'readFails');
      await openDevices(app);
    },
  },
  {
    name: 'denied',
    outcomes: {permissions: 'localNetworkDenied'},
    run: startScan,
  },
  {name: 'cellular', outcomes: {connection: 'cellular'}, run: openDevices},
  {name: 'detail', isMain: true, samples, run: openNas},
  {name: 'detail-absent', samples, run: app => openDevice(app, 'Pixel-8')},
  {
    name: 'detail-forget',
    samples,
    run: pressAfter(app => openDevice(app, 'Pixel-8'), 'devices:forget.action'),
  },
  {
    name: 'detail-ports',
    isMain: true,
    samples,
    async run(app) {
      await pressAfter(openNas, 'devices:ports.start')(app);
      await app.page
        .getByText(app.t('devices:ports.openCount', {count: 6}))
        .evaluate(element => element.scrollIntoView({block: 'center'}));
    },
  },
  {
    name: 'detail-alias',
    samples: [...samples, 'premium'],
    run: pressAfter(openNas, 'devices:alias.add'),
  },
  {
    name: 'detail-mac-error',
    samples,
    async run(app) {
      await pressAfter(openNas, 'devices:mac.change')(app);
      await app.type(app.t('devices:mac.label'), '00:11:32');
      await app.press(app.t('common:actions.save'));
    },
  },
  {name: 'history-empty', run: openHistory},
  {name: 'history', isMain: true, samples, run: openHistory},
  {name: 'history-lapsed', samples: ['fiveScans'], run: openHistory},
  {
    name: 'history-choosing',
    samples: ['fiftyLargeScans', 'premium'],
    run: pressAfter(openHistory, 'devices:history.compare'),
  },
  {name: 'past-scan', isMain: true, samples, run: openLatestScan},
  {
    name: 'comparison',
    isMain: true,
    samples,
    run: pressAfter(openLatestScan, 'devices:pastScan.compare'),
  },
];
