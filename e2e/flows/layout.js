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
