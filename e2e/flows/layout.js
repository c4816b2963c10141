const {fillShareForm} = require('../support/sharingSteps');
const {testFlow} = require('../support/testFlow');

/** Waits until nothing clips or covers the centre of `locator`. */
async function waitUntilUncovered(locator) {
  await locator.page().waitForFunction(
    element => {
      const {x, y, width, height} = element.getBoundingClientRect();
      return (
        document.elementFromPoint(x + width / 2, y + height / 2) === element
      );
    },
    await locator.elementHandle(),
  );
}

testFlow(
  'a field error scrolls into view in landscape',
  {layout: {viewport: {width: 844, height: 390}, insets: {}}},
  async app => {
    await app.press('Share');
    await app.type('Network name', 'Home');
    await app.press('Generate');

    await waitUntilUncovered(app.page.getByText('Type the password.'));
  },
);

testFlow(
  'the focused field stays visible when the window shrinks as for a keyboard',
  {},
  async app => {
    await fillShareForm(app, {ssid: 'Home', password: 'abcd1234'});
    await app.page.setViewportSize({width: 390, height: 400});

    await waitUntilUncovered(app.findControl('textbox', 'Password'));
  },
);

testFlow(
  'a network is saved and deleted with transitions on',
  {reducedMotion: 'no-preference'},
  async app => {
    await fillShareForm(app, {ssid: 'Studio', password: 'abcd1234'});
    await app.press('Save to Vault');
    await app.waitForText('Saved in your Vault');
    await app.press('Back');
    await app.openTab('vault');
    await app.press('Options for Studio');
    await app.press('Delete network');
    await app.press('Delete');
    await app.openTab('home');

    await app.waitForText('Make a code');
  },
);
