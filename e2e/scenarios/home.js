module.exports = [
  {name: 'first-run'},
  {
    name: 'in-use',
    isMain: true,
    samples: ['twoNetworks', 'threeScans', 'weekOfRuns'],
  },
  {
    name: 'unreadable-record',
    samples: ['unreadableNetwork'],
    outcomes: {connection: 'offline'},
  },
  {name: 'launch-failed', outcomes: {keyValueStore: 'readFails'}},
  {name: 'tools', isMain: true, run: app => app.openTab('tools')},
  {
    name: 'tools-no-match',
    async run(app) {
      await app.openTab('tools');
      await app.type(app.t('tools:search.label'), 'xyz');
    },
  },
  {name: 'status', isMain: true, run: app => app.openTool('status')},
  {
    name: 'status-cellular',
    outcomes: {connection: 'cellular'},
    run: app => app.openTool('status'),
  },
];
