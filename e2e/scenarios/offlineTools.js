function checkStrength(password) {
  return async app => {
    await app.openTool('strengthChecker');
    await app.type(app.t('common:password.label'), password);
    await app.press(app.t('passwords:strength.check'));
    await app.waitForText(app.t('passwords:strength.guessTime'));
  };
}

function searchRouters(query) {
  return async app => {
    await app.openTool('routerDefaults');
    await app.type(app.t('reference:routers.search'), query);
  };
}

module.exports = [
  {
    name: 'generator',
    isMain: true,
    run: app => app.openTool('passwordGenerator'),
  },
  {name: 'strength-first-use', run: app => app.openTool('strengthChecker')},
  {name: 'strength-weak', isMain: true, run: checkStrength('P@ssword1')},
  {name: 'strength-strong', run: checkStrength('tulip-Orbit-1047-canoe')},
  {name: 'routers', run: app => app.openTool('routerDefaults')},
  {name: 'routers-match', isMain: true, run: searchRouters('asus')},
  {name: 'routers-no-match', run: searchRouters('qqqq')},
  {
    name: 'dns-list',
    isMain: true,
    async run(app) {
      await app.openTool('dnsList');
      await app.press('Cloudflare Family');
    },
  },
];
