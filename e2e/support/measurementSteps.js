// Each step needs `hasFakeClock`.

async function startHealthTest(app, targetName, elapsedMs) {
  await app.press(app.t('health:tile.title'));
  await app.press(targetName, 'radio');
  await app.press(app.t('health:start'));
  await app.page.clock.runFor(elapsedMs);
}

async function startSpeedTest(app, elapsedMs = 0) {
  await app.press(app.t('speed:tile.title'));
  await app.press(app.t('speed:start'));
  await app.page.clock.runFor(elapsedMs);
}

async function watchHouseAd(app, elapsedMs) {
  await startSpeedTest(app);
  await app.press(app.t('speed:limit.watchAd'));
  await app.findControl('button', app.t('speed:ad.close')).waitFor();
  await app.page.clock.runFor(elapsedMs);
}

module.exports = {startHealthTest, startSpeedTest, watchHouseAd};
