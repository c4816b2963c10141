const {startHealthTest, watchHouseAd} = require('../support/measurementSteps');
const {testFlow} = require('../support/testFlow');

testFlow(
  'acceptance 5: the house ad earns a sixth speed test',
  {samples: ['fiveSpeedTestsToday'], hasFakeClock: true},
  async app => {
    await watchHouseAd(app, 15000);
    await app.press('Run my extra test');

    await app.waitForText('Enough for 4K on several screens');
  },
);

testFlow(
  'acceptance 9: a blocked target is Poor, also after a reload',
  {outcomes: {net: 'netflixBlocked'}, hasFakeClock: true},
  async app => {
    await startHealthTest(app, 'Netflix', 37000);
    await app.waitForText('the problem is probably with Netflix');
    await app.page.reload();

    await app.waitForText('Last test: Poor');
  },
);
