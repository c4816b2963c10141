const assert = require('node:assert/strict');

const {startLookup} = require('../support/lookupSteps');
const {testFlow} = require('../support/testFlow');

const RESULT_PATTERNS = {
  publicIdentity: /Internet provider: Example Broadband Ltd/,
  tlsInspector: /Issued to: www\.example\.org/,
  headerCheck: /https:\/\/www\.example\.org\/shop\n67\/100/,
  domainLookup: /example\.org has an owner/,
};

testFlow(
  'acceptance 10: MX, SPF ending -all and DMARC p=reject score 100',
  {},
  async app => {
    await startLookup(app, 'emailDns', 'secure.example');

    assert.equal(await app.findControl('img', 'Score:').innerText(), '100');
  },
);

testFlow(
  'acceptance 11: Public Identity in aeroplane mode shows the offline message',
  {outcomes: {connection: 'offline'}},
  async app => {
    await startLookup(app, 'publicIdentity');

    await app.waitForText('No internet connection');
    assert.ok(await app.findControl('button', 'Run again').isEnabled());
  },
);

for (const [toolId, resultPattern] of Object.entries(RESULT_PATTERNS)) {
  testFlow(`${toolId} runs to a result that can be copied`, {}, async app => {
    await startLookup(app, toolId, ' https://WWW.example.org/shop ');

    await app.press('Copy result');
    await app.waitForText('Copied');

    assert.match(await app.readClipboard(), resultPattern);
  });
}
