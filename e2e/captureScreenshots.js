// Captures every scenario, and fails on a console error or a serious accessibility violation.
// Usage: npm run screenshots [-- <scenario name pattern> [<variant name pattern>]]
const axe = require('axe-core');
const fs = require('node:fs');
const path = require('node:path');

const {startServer} = require('../dev/server/startServer');
const {launchBrowser} = require('./support/browser');
const {openApp} = require('./support/openApp');

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(__dirname, '../build/screenshots');
const CONCURRENT_PAGE_COUNT = 3;
const ANIMATION_SETTLE_MS = 250;

const VARIANTS = [
  {name: 'light', isAudited: true, options: {}},
  {name: 'dark', isAudited: true, options: {colorScheme: 'dark'}},
  {name: 'japanese', isMainOnly: true, options: {language: 'ja'}},
  {
    name: 'landscape',
    isMainOnly: true,
    options: {
      layout: {
        viewport: {width: 844, height: 390},
        insets: {left: 44, right: 44, bottom: 20},
      },
    },
  },
  {
    name: 'german-large',
    isMainOnly: true,
    options: {
      language: 'de',
      textScale: 2,
      layout: {viewport: {width: 320, height: 1400}, insets: {top: 20}},
    },
  },
];

/**
 * A scenario is `{name, isMain, run(app)}` plus `openApp` options. `isMain` marks
 * the state of each screen that is captured in every variant.
 */
function readScenarios() {
  return fs.readdirSync(SCENARIO_DIRECTORY).flatMap(fileName =>
    require(path.join(SCENARIO_DIRECTORY, fileName)).map(scenario => ({
      ...scenario,
      name: `${path.basename(fileName, '.js')}-${scenario.name}`,
    })),
  );
}

async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
}

/** Resolves the list of problems found. */
async function captureScenario(browser, url, scenario, variant) {
  const app = await openApp(browser, url, {...scenario, ...variant.options});
  try {
    await scenario.run?.(app);
    await app.page.evaluate(() => document.fonts.ready);
    await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${scenario.name}.png`),
    });
    if (scenario.hasFakeClock) {
      // axe-core waits on timers, so it would never finish on a paused clock.
      await app.page.clock.resume();
    }
    const violations = variant.isAudited
      ? await findAccessibilityViolations(app.page)
      : [];
    return [...app.consoleErrors, ...violations];
  } catch (error) {
    return [...app.consoleErrors, error.message];
  } finally {
    await app.page.close();
  }
}

async function captureScreenshots(scenarioPattern = '', variantPattern = '') {
  const {default: pLimit} = await import('p-limit');
  const captures = readScenarios()
    .filter(scenario => scenario.name.match(scenarioPattern))
    .flatMap(scenario =>
      VARIANTS.filter(
        variant =>
          variant.name.match(variantPattern) &&
          (scenario.isMain || !variant.isMainOnly),
      ).map(variant => ({scenario, variant})),
    );
  const url = await startServer(0);
  const browser = await launchBrowser();
  let failedCount = 0;

  await pLimit(CONCURRENT_PAGE_COUNT).map(
    captures,
    async ({scenario, variant}) => {
      const problems = await captureScenario(browser, url, scenario, variant);
      if (problems.length > 0) {
        failedCount += 1;
        console.error(
          `${variant.name}/${scenario.name}\n  ${problems.join('\n  ')}`,
        );
      }
    },
  );

  await browser.close();
  console.log(
    `screenshots: ${captures.length - failedCount} passed, ${failedCount} failed`,
  );
  process.exit(failedCount === 0 ? 0 : 1);
}

captureScreenshots(process.argv[2], process.argv[3]);
