const assert = require('node:assert/strict');

const {testFlow} = require('../support/testFlow');

testFlow(
  'slow DNS leads from the diagnosis to the address of a faster resolver',
  {outcomes: {net: 'slowDns'}},
  async app => {
    await app.openTool('slowNetwork');
    await app.press('Run');
    await app.press('Find a faster DNS');
    await app.waitForText('Which DNS is fastest?');
    await app.press('Run');
    await app.press('Copy DNS server 1');

    assert.equal(await app.readClipboard(), '1.1.1.1');
  },
);

testFlow('a second IPv6 test shows that IPv6 was turned on', {}, async app => {
  await app.openTool('ipv6Test');
  await app.press('Run');
  await app.waitForText('No IPv6 on this network');
  await app.setOutcome('net', 'ipv6Working');
  await app.press('Run again');

  await app.waitForText('IPv6 works');
});

testFlow(
  'a network without an ad blocker leads to the DNS List',
  {},
  async app => {
    await app.openTool('adBlockCheck');
    await app.press('Run');
    await app.waitForText('0 of 12 blocked');
    await app.press('Find a DNS that blocks ads');

    await app.findControl('heading', 'DNS List').waitFor();
  },
);
