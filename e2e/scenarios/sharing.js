const {fillShareForm} = require('../support/sharingSteps');

const NETWORK = {ssid: 'Maple House Guest', password: 'tulip-Orbit-1047'};

const openVault = app => app.openTab('vault');
const openScanner = app => app.press(app.t('home:quickShare.scanCode'));
const showCode = app => app.press(app.t('home:quickShare.showCode'));

function submitShareForm(buttonKey, network = NETWORK) {
  return async app => {
    await fillShareForm(app, network);
    await app.press(app.t(buttonKey));
  };
}

async function openEntryOptions(app) {
  await openVault(app);
  await app.press(app.t('sharing:vault.options', {name: NETWORK.ssid}));
}

module.exports = [
  {name: 'form-empty', run: app => app.press(app.t('home:share.title'))},
  {
    name: 'form-error',
    isMain: true,
    run: submitShareForm('sharing:save.action', {
      ...NETWORK,
      password: 'short',
    }),
  },
  {
    name: 'form-outer-space',
    run: app =>
      fillShareForm(app, {...NETWORK, ssid: 'Maple House Guest Upstairs '}),
  },
  {
    name: 'form-invisible-character',
    run: app => fillShareForm(app, {...NETWORK, ssid: 'Maple\u200b House'}),
  },
  {name: 'form-discard', run: submitShareForm('common:actions.back')},
  {
    name: 'form-duplicate',
    samples: ['oneNetwork'],
    run: submitShareForm('sharing:save.action'),
  },
  {
    name: 'form-save-failed',
    outcomes: {keychain: 'writeFails'},
    run: submitShareForm('sharing:save.action'),
  },
  {name: 'code-unsaved', run: submitShareForm('sharing:form.generate')},
  {name: 'code-just-saved', run: submitShareForm('sharing:save.action')},
  {
    name: 'code-premium',
    isMain: true,
    samples: ['oneNetwork', 'premium'],
    async run(app) {
      await showCode(app);
      await app.press(app.t('sharing:colors.names.sunset'), 'radio');
      await app.press(app.t('common:password.show'));
      await app
        .findControl(
          'img',
          app.t('sharing:code.imageLabel', {name: NETWORK.ssid}),
        )
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'code-password-missing',
    samples: ['networkWithoutPassword'],
    run: showCode,
  },
  {name: 'vault-empty', run: openVault},
  {name: 'vault', isMain: true, samples: ['threeNetworks'], run: openVault},
  {name: 'vault-lapsed', samples: ['fiftyNetworks'], run: openVault},
  {name: 'vault-options', samples: ['threeNetworks'], run: openEntryOptions},
  {
    name: 'vault-delete',
    isMain: true,
    samples: ['threeNetworks'],
    async run(app) {
      await openEntryOptions(app);
      await app.press(app.t('sharing:delete.action'));
    },
  },
  {
    name: 'edit',
    isMain: true,
    samples: ['oneNetwork'],
    async run(app) {
      await openEntryOptions(app);
      await app.press(app.t('sharing:edit.title'));
    },
  },
  {name: 'hotspot', isMain: true, run: app => app.openTool('hotspotQr')},
  {name: 'scan-camera', isMain: true, run: openScanner},
  {
    name: 'scan-result',
    isMain: true,
    outcomes: {CameraView: 'wifiCode'},
    run: openScanner,
  },
  {
    name: 'scan-invalid',
    outcomes: {CameraView: 'shortPasswordCode'},
    run: openScanner,
  },
  {
    name: 'scan-enterprise',
    outcomes: {CameraView: 'enterpriseCode'},
    run: openScanner,
  },
  {name: 'scan-not-wifi', outcomes: {CameraView: 'linkCode'}, run: openScanner},
  {
    name: 'scan-denied',
    outcomes: {permissions: 'cameraDenied'},
    run: openScanner,
  },
  {
    name: 'scan-unavailable',
    outcomes: {CameraView: 'failure'},
    run: openScanner,
  },
];
