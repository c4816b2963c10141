const {pressAfter} = require('../support/pressAfter');

const openSettings = app => app.openTab('settings');

function scrollToText(app, key) {
  return app.page
    .getByText(app.t(key), {exact: true})
    .evaluate(element => element.scrollIntoView());
}

const openPrivacyPolicy = pressAfter(openSettings, 'privacy:title');
const confirmErase = pressAfter(
  openSettings,
  'settings:erase.action',
  'settings:erase.confirm',
);

module.exports = [
  {name: 'default', isMain: true, run: openSettings},
  {
    name: 'text-size',
    isMain: true,
    textScale: 1.2,
    async run(app) {
      await openSettings(app);
      await scrollToText(app, 'settings:textSize.title');
    },
  },
  {name: 'update-badge', samples: ['updateAvailable']},
  {name: 'update', samples: ['updateAvailable', 'premium'], run: openSettings},
  {
    name: 'restoring',
    outcomes: {billing: 'slow'},
    run: pressAfter(openSettings, 'premium:restore'),
  },
  {
    name: 'restored',
    outcomes: {billing: 'ownedElsewhere'},
    run: pressAfter(openSettings, 'premium:restore'),
  },
  {
    name: 'save-failed',
    outcomes: {keyValueStore: 'writeFails'},
    async run(app) {
      await openSettings(app);
      await app.press(app.t('sharing:code.brightness'), 'switch');
    },
  },
  {
    name: 'language',
    isMain: true,
    run: pressAfter(openSettings, 'settings:language.title'),
  },
  {name: 'privacy', isMain: true, run: openPrivacyPolicy},
  {
    name: 'privacy-services',
    async run(app) {
      await openPrivacyPolicy(app);
      await scrollToText(app, 'privacy:servicesTitle');
    },
  },
  {
    name: 'erase',
    isMain: true,
    run: pressAfter(openSettings, 'settings:erase.action'),
  },
  {name: 'erased', samples: ['threeNetworks'], run: confirmErase},
  {
    name: 'erase-failed',
    outcomes: {keyValueStore: 'writeFails'},
    run: confirmErase,
  },
];
