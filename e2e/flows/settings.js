const assert = require('node:assert/strict');

const {testFlow} = require('../support/testFlow');

function getFontSize(app, text) {
  return app.page
    .getByText(text, {exact: true})
    .evaluate(element => getComputedStyle(element).fontSize);
}

testFlow('the chosen language survives a reload', {}, async app => {
  await app.openTab('settings');
  await app.press('Language');
  await app.press('Deutsch', 'radio');
  await app.press('Zurück');
  await app.page.reload();

  await app.findControl('tab', 'Tresor').waitFor();
});

testFlow(
  'dragging the text size slider resizes only the sample',
  {},
  async app => {
    await app.openTab('settings');
    await app.findControl('button', 'Larger text').scrollIntoViewIfNeeded();
    const start = await app.findControl('button', 'Smaller text').boundingBox();
    const end = await app.findControl('button', 'Larger text').boundingBox();
    const y = start.y + start.height / 2;

    await app.page.mouse.move(start.x + start.width + 10, y);
    await app.page.mouse.down();
    await app.page.mouse.move(end.x, y, {steps: 5});
    await app.waitForText('200%');

    assert.equal(await getFontSize(app, 'Is this easy to read?'), '34px');
    assert.equal(await getFontSize(app, 'Text size'), '17px');
  },
);

testFlow(
  'erasing all data empties the Vault',
  {samples: ['threeNetworks']},
  async app => {
    await app.openTab('settings');
    await app.press('Erase all data');
    await app.press('Erase everything');
    await app.waitForText('All data erased');
    await app.openTab('vault');

    await app.waitForText('No saved networks');
  },
);
