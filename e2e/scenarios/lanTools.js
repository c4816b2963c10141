const openWakeOnLan = app => app.openTool('wakeOnLan');
const openMdnsBrowser = app => app.openTool('mdnsBrowser');

const SLEEPING_DESKTOP = {
  samples: ['threeScans', 'wakeTargets'],
  outcomes: {net: 'changedLan'},
};

function wakeTypedMac(mac, expectedTextKey) {
  return async app => {
    await openWakeOnLan(app);
    await app.type(app.t('devices:mac.label'), mac);
    await app.press(app.t('lanTools:wake.action'));
    await app.waitForText(app.t(expectedTextKey));
  };
}

async function wakeDesktop(app) {
  await openWakeOnLan(app);
  await app.press('GAMING-PC');
  await app.waitForText(app.t('lanTools:wake.stages.waiting'));
}

function browseUntil(expectedTextKey) {
  return async app => {
    await openMdnsBrowser(app);
    await app.press(app.t('common:actions.run'));
    await app.waitForText(app.t(expectedTextKey));
  };
}

module.exports = [
  {name: 'wake-first-use', run: openWakeOnLan},
  {
    name: 'wake-targets',
    isMain: true,
    samples: ['wakeTargets'],
    run: openWakeOnLan,
  },
  {
    name: 'wake-invalid',
    run: wakeTypedMac('a4:b1:c2', 'devices:inputErrors.invalidMac'),
  },
  {
    name: 'wake-sent',
    run: wakeTypedMac('A4-B1-C2-D3-E4-F5', 'lanTools:wake.outcomes.sent.title'),
  },
  {name: 'wake-waiting', ...SLEEPING_DESKTOP, run: wakeDesktop},
  {
    name: 'wake-awake',
    ...SLEEPING_DESKTOP,
    async run(app) {
      await wakeDesktop(app);
      await app.waitForText(app.t('lanTools:wake.outcomes.awake.message'));
    },
  },
  {
    name: 'wake-no-answer',
    ...SLEEPING_DESKTOP,
    outcomes: {net: 'emptyLan'},
    hasFakeClock: true,
    async run(app) {
      await wakeDesktop(app);
      await app.page.clock.runFor(62000);
      await app.waitForText(app.t('lanTools:wake.outcomes.noAnswer.title'));
    },
  },
  {
    name: 'wake-cellular',
    outcomes: {connection: 'cellular'},
    run: openWakeOnLan,
  },
  {name: 'mdns-first-use', run: openMdnsBrowser},
  {name: 'mdns-running', run: browseUntil('lanTools:mdns.kinds.fileSharing')},
  {
    name: 'mdns-stopped',
    async run(app) {
      await browseUntil('lanTools:mdns.kinds.fileSharing')(app);
      await app.press(app.t('common:actions.stop'));
    },
  },
  {
    name: 'mdns-result',
    isMain: true,
    async run(app) {
      await browseUntil('lanTools:mdns.foundMessage')(app);
      await app.press('Living Room TV');
    },
  },
  {
    name: 'mdns-empty',
    outcomes: {net: 'emptyLan'},
    run: browseUntil('lanTools:mdns.emptyTitle'),
  },
];
