const {saveAnotherNetwork} = require('../support/premiumSteps');
const {testFlow} = require('../support/testFlow');

testFlow(
  'acceptance 3: a fourth save opens Premium and the Vault keeps three entries',
  {samples: ['threeNetworks']},
  async app => {
    await saveAnotherNetwork(app);
    await app.waitForText('Your Vault is full');
    await app.press('Back');
    await app.findControl('heading', 'Share Wi-Fi').waitFor();
    await app.press('Back');
    await app.press('Discard');

    await app.waitForText('3 of 3 saved');
  },
);

testFlow(
  'acceptance 12: Restore removes the Vault limit',
  {samples: ['threeNetworks'], outcomes: {billing: 'ownedElsewhere'}},
  async app => {
    await saveAnotherNetwork(app);
    await app.press('Restore purchases');
    await app.press('Save to Vault');

    await app.findControl('img', 'QR code to join Studio').waitFor();
  },
);

testFlow('a purchase survives a reload', {}, async app => {
  await app.press('Premium');
  await app.press('Buy Premium');
  await app.press('Done');
  await app.page.reload();
  await app.openTab('settings');
  await app.press('Restore purchases');

  await app.waitForText('Purchase restored');
});
