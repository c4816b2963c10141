const jsQR = require('jsqr');
const assert = require('node:assert/strict');
const {PNG} = require('pngjs');

const {fillShareForm} = require('../support/sharingSteps');
const {testFlow} = require('../support/testFlow');

async function decodeScreenshot(page) {
  const {data, width, height} = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function decodeShownCode(app) {
  await app.findControl('img', 'QR code to join').waitFor();
  return decodeScreenshot(app.page);
}

testFlow(
  'acceptance 1: the generated code decodes to the escaped payload',
  {},
  async app => {
    await fillShareForm(app, {ssid: 'Home;Net', password: 'abcd1234'});
    await app.press('Generate');

    assert.equal(
      await decodeShownCode(app),
      'WIFI:T:WPA;S:Home\\;Net;P:abcd1234;;',
    );
  },
);

testFlow(
  'the longest payload decodes on a 320-wide screen',
  {layout: {viewport: {width: 320, height: 568}, insets: {}}},
  async app => {
    await fillShareForm(app, {ssid: ';'.repeat(32), password: ':'.repeat(63)});
    await app.press('Generate');

    assert.equal(
      await decodeShownCode(app),
      `WIFI:T:WPA;S:${'\\;'.repeat(32)};P:${'\\:'.repeat(63)};;`,
    );
  },
);

testFlow(
  'a saved network is one tap from its code after a reload',
  {},
  async app => {
    await fillShareForm(app, {ssid: '家の📶', password: 'abcd1234'});
    await app.press('Save to Vault');
    await app.waitForText('Saved in your Vault');
    await app.page.reload();
    await app.press('Show code');

    assert.equal(
      await decodeShownCode(app),
      'WIFI:T:WPA;S:家の📶;P:abcd1234;;',
    );
  },
);

const SAMPLE_PAYLOAD = 'WIFI:T:WPA;S:Maple House Guest;P:tulip-Orbit-1047;;';

for (const colorScheme of ['light', 'dark']) {
  testFlow(
    `every colour preset decodes in the ${colorScheme} theme`,
    {colorScheme, samples: ['oneNetwork', 'premium']},
    async app => {
      await app.press('Show code');

      for (const presetName of Object.values(
        app.t('sharing:colors.names', {returnObjects: true}),
      )) {
        await app.press(presetName, 'radio');
        await app.page
          .getByRole('radio', {name: presetName, checked: true})
          .waitFor();
        assert.equal(await decodeShownCode(app), SAMPLE_PAYLOAD, presetName);
      }
    },
  );
}

testFlow(
  'the printed guest card decodes',
  {samples: ['oneNetwork']},
  async app => {
    const printedHtml = new Promise(resolve =>
      app.page.exposeFunction('receivePrintJob', job => resolve(job.html)),
    );
    await app.press('Show code');
    await app.page.evaluate(() => {
      window.preview.services.printer.printHtml = window.receivePrintJob;
    });
    await app.press('Print a guest card');
    const html = await printedHtml;
    await app.page.goto('about:blank');
    await app.page.setContent(html);

    assert.equal(await decodeScreenshot(app.page), SAMPLE_PAYLOAD);
  },
);
