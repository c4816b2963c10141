const assert = require('node:assert/strict');

const {openDevice, openDevices, runScan} = require('../support/deviceSteps');
const {testFlow} = require('../support/testFlow');

testFlow(
  'a first scan names the devices and survives a reload',
  {},
  async app => {
    await runScan(app);
    await app.page.reload();
    await app.waitForText('12 found');
    await openDevices(app);

    assert.match(
      await app.findControl('button', 'Study Printer').innerText(),
      /192\.168\.1\.23 · Brother/,
    );
  },
);

testFlow(
  'a rescan is compared with the scan before it',
  {samples: ['threeScans'], outcomes: {net: 'changedLan'}},
  async app => {
    await runScan(app);
    await app.press('History');
    await app.press('Compare two scans');
    await app.press('Show changes');

    await app.waitForText('1 added · 1 removed');
    assert.match(
      await app.findControl('button', 'Family MacBook').innerText(),
      /192\.168\.1\.42 → 192\.168\.1\.45/,
    );
  },
);

testFlow(
  'a sleeping computer is woken from its detail screen',
  {samples: ['threeScans'], outcomes: {net: 'changedLan'}},
  async app => {
    await openDevice(app, 'GAMING-PC');
    await app.press('Wake');

    await app.waitForText('GAMING-PC is awake');
  },
);

testFlow(
  'a full subnet is listed in a virtualised list that can be searched',
  {outcomes: {net: 'fullLan'}},
  async app => {
    await runScan(app);
    await app.waitForText('254 devices');
    const rows = app.page.getByRole('button', {name: '192.168.1.'});
    assert.ok((await rows.count()) < 100);

    await app.type('Search devices', '192.168.1.254');
    await app.waitForText('phone-254');
    assert.equal(await rows.count(), 1);
  },
);
