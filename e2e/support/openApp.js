const {createInstance} = require('i18next');

const {readTranslations} = require('../../scripts/readTranslations');

const PORTRAIT = {
  viewport: {width: 390, height: 844},
  insets: {top: 44, bottom: 24},
};
const ACTION_TIMEOUT_MS = 60000;
const BUILD_TIMEOUT_MS = 600000;

function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {[language]: readTranslations(language)},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return i18n.t;
}

/** The user's actions. Controls are found by role and by the start of their accessible name. */
function createDriver(page, t) {
  function findControl(role, name) {
    const escapedName = name
      .replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
      .replace(/\s/g, '\\s');
    return page
      .getByRole(role, {name: new RegExp(`^${escapedName}($|[,\\s])`)})
      .last();
  }

  const press = (name, role = 'button') => findControl(role, name).click();

  return {
    findControl,
    press,
    type: (label, text) => findControl('textbox', label).fill(text),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).last().waitFor(),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    openTab: tabId => press(t(`common:tabs.${tabId}`), 'tab'),
    async openTool(toolId) {
      await press(t('common:tabs.tools'), 'tab');
      await press(t(`tools:${toolId}.name`));
    },
    setOutcome: (serviceName, outcome) =>
      page.evaluate(
        ([name, value]) => window.preview.services[name].setOutcome(value),
        [serviceName, outcome],
      ),
  };
}

/**
 * Opens a fresh install of the preview at `url`. `samples` and `outcomes` set up
 * the stand-ins. With `hasFakeClock`, `page.clock.runFor` advances the timers.
 * `isProduction` loads the bundle without React's development checks.
 */
async function openApp(
  browser,
  url,
  {
    samples,
    outcomes,
    language = 'en',
    colorScheme = 'light',
    reducedMotion = 'reduce',
    textScale,
    layout = PORTRAIT,
    hasFakeClock = false,
    isProduction = false,
  } = {},
) {
  const page = await browser.newPage({
    viewport: layout.viewport,
    deviceScaleFactor: 2,
    locale: language,
    colorScheme,
    reducedMotion,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const consoleErrors = [];
  page.on('pageerror', error => consoleErrors.push(error.stack));
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: layout.insets,
  });
  if (isProduction) {
    // The first request builds the bundle.
    page.setDefaultNavigationTimeout(BUILD_TIMEOUT_MS);
    await page.route(/\.bundle\?/, route =>
      route.continue({
        url: route.request().url().replace('dev=true', 'dev=false'),
      }),
    );
  }
  if (hasFakeClock) {
    await page.clock.install();
  }
  await page.addInitScript(options => (window.previewOptions = options), {
    samples,
    outcomes,
    settings: textScale && {textScale},
  });
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();

  const t = createTranslator(language);
  return {page, t, consoleErrors, ...createDriver(page, t)};
}

module.exports = {openApp};
