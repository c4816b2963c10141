const assert = require('node:assert/strict');

const {testFlow} = require('../support/testFlow');

testFlow('a generated password is copied and rated strong', {}, async app => {
  await app.openTool('passwordGenerator');
  await app.press('Copy password');
  await app.waitForText('Copied');
  const password = await app.readClipboard();
  await app.press('Back');
  await app.press('Strength Checker');
  await app.type('Password', password);
  await app.page.keyboard.press('Enter');

  await app.findControl('heading', 'Strong').waitFor();
  assert.equal(password.length, 16);
});

testFlow('a router password is found and copied', {}, async app => {
  await app.openTool('routerDefaults');
  await app.type('Search by brand', 'zyxel');
  await app.press('Copy Password');

  assert.equal(await app.readClipboard(), '1234');
});

testFlow('a resolver address is copied', {}, async app => {
  await app.openTool('dnsList');
  await app.press('Quad9');
  await app.press('Copy First address');

  assert.equal(await app.readClipboard(), '9.9.9.9');
});
