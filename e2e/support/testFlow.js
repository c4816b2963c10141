const assert = require('node:assert/strict');
const {after, before, test} = require('node:test');

const {launchBrowser} = require('./browser');
const {openApp} = require('./openApp');

let browser;
before(async () => (browser = await launchBrowser()));
after(() => browser.close());

/** Declares a test that calls `run(app)` on a fresh install and fails on any console error. */
function testFlow(name, appOptions, run) {
  test(name, async () => {
    const app = await openApp(browser, process.env.PREVIEW_URL, appOptions);
    try {
      await run(app);
      assert.deepEqual(app.consoleErrors, []);
    } finally {
      await app.page.close();
    }
  });
}

module.exports = {testFlow};
