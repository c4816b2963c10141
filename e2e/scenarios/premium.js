const {saveAnotherNetwork} = require('../support/premiumSteps');

function openPremium(app) {
  return app.press(app.t('home:premium.badge'));
}

/** A scenario that presses the button at `labelKey`, if any, and waits for the notice of `status`. */
function createStatusScenario({status, labelKey, ...appOptions}) {
  return {
    name: status,
    ...appOptions,
    async run(app) {
      await openPremium(app);
      if (labelKey) {
        await app.press(app.t(labelKey));
      }
      await app.waitForText(app.t(`premium:status.${status}.title`));
    },
  };
}

const STATUS_SCENARIOS = [
  {status: 'pending', labelKey: 'premium:buy', outcomes: {billing: 'pending'}},
  {status: 'refused', labelKey: 'premium:buy', outcomes: {billing: 'refused'}},
  {status: 'nothingToRestore', labelKey: 'premium:restore'},
  {status: 'timeout', outcomes: {billing: 'slow'}},
  {status: 'unreachable', outcomes: {billing: 'unreachable'}},
  {status: 'unavailable', outcomes: {billing: 'unavailable'}},
  {
    status: 'unverified',
    labelKey: 'premium:buy',
    outcomes: {billing: 'unverified'},
  },
  {status: 'offline', outcomes: {connection: 'offline'}},
  {status: 'lapsed', samples: ['lapsedPremium']},
].map(createStatusScenario);

module.exports = [
  {name: 'offer', run: openPremium},
  {
    name: 'vault-full',
    isMain: true,
    samples: ['threeNetworks'],
    async run(app) {
      await saveAnotherNetwork(app);
      await app.waitForText(app.t('premium:reasons.vault.title'));
    },
  },
  {
    name: 'buying',
    outcomes: {billing: 'slow'},
    async run(app) {
      await openPremium(app);
      await app.press(app.t('premium:buy'));
    },
  },
  {name: 'active', samples: ['premium'], run: openPremium},
  ...STATUS_SCENARIOS,
];
