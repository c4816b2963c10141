async function startTool(app, toolId, typedResolver) {
  await app.openTool(toolId);
  if (typedResolver) {
    await app.type(app.t('diagnosis:dnsCompare.fieldLabel'), typedResolver);
  }
  await app.press(app.t('common:actions.run'));
}

/**
 * Returns the scenarios of one tool: its intro, running, offline and failed states,
 * and a finished run for each of `results`. The first of these is the main state.
 */
function listToolScenarios(toolId, prefix, results) {
  const finishedStates = {
    ...results,
    offline: {connection: 'offline'},
    failed: {net: 'captivePortal'},
  };
  return [
    {name: `${prefix}-intro`, run: app => app.openTool(toolId)},
    {
      name: `${prefix}-running`,
      hasFakeClock: true,
      async run(app) {
        await app.openTool(toolId);
        await app.findControl('button', app.t('common:actions.run')).waitFor();
        await app.page.clock.pauseAt(Date.now() + 60000);
        await app.press(app.t('common:actions.run'));
        await app.findControl('button', app.t('common:actions.stop')).waitFor();
        await app.page.clock.runFor(toolId === 'slowNetwork' ? 2000 : 50);
      },
    },
    ...Object.entries(finishedStates).map(
      ([name, {typedResolver, ...outcomes}], index) => ({
        name: `${prefix}-${name}`,
        isMain: index === 0,
        outcomes,
        async run(app) {
          await startTool(app, toolId, typedResolver);
          await app.waitForText(app.t('common:actions.runAgain'));
        },
      }),
    ),
  ];
}

module.exports = [
  ...listToolScenarios('slowNetwork', 'slow', {
    dns: {net: 'slowDns'},
    healthy: {net: 'ipv6Working'},
    wifi: {net: 'lossyWifi'},
    uplink: {net: 'distantUplink'},
    'router-down': {net: 'timeout'},
    'internet-down': {net: 'uplinkDown'},
    'dns-down': {net: 'dnsDown'},
    ipv6: {net: 'ipv6Broken'},
    'silent-router': {net: 'silentRouter'},
    cellular: {net: 'lossyUplink', connection: 'cellular'},
    denied: {net: 'lossyUplink', permissions: 'localNetworkDenied'},
  }),
  ...listToolScenarios('dnsCompare', 'compare', {
    switch: {net: 'slowDns'},
    keep: {typedResolver: 'pi.hole'},
    unreliable: {net: 'lossyWifi'},
    denied: {permissions: 'localNetworkDenied'},
  }),
  {
    name: 'compare-addresses',
    outcomes: {net: 'slowDns'},
    async run(app) {
      await startTool(app, 'dnsCompare');
      await app
        .findControl('button', app.t('common:tool.copyResult'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'compare-invalid',
    run: app => startTool(app, 'dnsCompare', '192.168.1.300'),
  },
  ...listToolScenarios('ipv6Test', 'ipv6', {
    working: {net: 'ipv6Working'},
    'no-route': {},
    'no-dns': {net: 'ipv6WithoutDns'},
    broken: {net: 'ipv6Broken'},
  }),
  ...listToolScenarios('adBlockCheck', 'ads', {
    partial: {net: 'partialAdBlocker'},
    full: {net: 'adBlocker'},
    none: {},
  }),
];
