const openSettings = app => app.openTab('settings');

/** Returns a `run` function that opens Settings and presses the buttons at `labelKeys` in order. */
function createPressSequence(...labelKeys) {
  return async app => {
    await openSettings(app);
    for (const labelKey of labelKeys) {
      await app.press(app.t(labelKey));
    }
  };
}

function scrollToText(app, key) {
  return app.page
    .getByText(app.t(key), {exact: true})
    .evaluate(element => element.scrollIntoView());
}

const openPrivacyPolicy = createPressSequence('privacy:title');
const eraseData = createPressSequence(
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
    run: createPressSequence('premium:restore'),
  },
  {
    name: 'restored',
    outcomes: {billing: 'ownedElsewhere'},
    run: createPressSequence('premium:restore'),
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
    run: createPressSequence('settings:language.title'),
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
    run: createPressSequence('settings:erase.action'),
  },
  {name: 'erased', samples: ['threeNetworks'], run: eraseData},
  {
    name: 'erase-failed',
    outcomes: {keyValueStore: 'writeFails'},
    run: eraseData,
  },
];
