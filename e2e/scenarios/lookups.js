const {startLookup} = require('../support/lookupSteps');

const TOOL_IDS = {
  identity: 'publicIdentity',
  tls: 'tlsInspector',
  headers: 'headerCheck',
  domain: 'domainLookup',
  email: 'emailDns',
};

// Tall enough to show a whole result.
const FULL_PAGE = {
  layout: {viewport: {width: 390, height: 2400}, insets: {top: 44}},
};

/** `name` starts with a `TOOL_IDS` key. The scenario ends when the lookup does. */
function createScenario(name, text, options) {
  return {
    name,
    ...options,
    async run(app) {
      await startLookup(app, TOOL_IDS[name.split('-')[0]], text);
      await app
        .findControl('button', app.t('common:actions.stop'))
        .waitFor({state: 'detached'});
    },
  };
}

module.exports = [
  ...Object.entries(TOOL_IDS).flatMap(([prefix, toolId]) => [
    {name: `${prefix}-intro`, run: app => app.openTool(toolId)},
    createScenario(`${prefix}-result`, 'example.org', {isMain: true}),
  ]),
  createScenario('identity-ipv6', null, {outcomes: {net: 'publicIpv6'}}),
  createScenario('identity-no-provider', null, {
    outcomes: {net: 'ispLookupFails'},
  }),
  createScenario('identity-offline', null, {outcomes: {connection: 'offline'}}),
  createScenario('tls-expired', 'expired.example'),
  createScenario('tls-self-signed', 'self-signed.example'),
  createScenario('tls-wrong-host', 'wrong-host.example'),
  createScenario('tls-weak-full', 'weak.example', FULL_PAGE),
  createScenario('tls-invalid-input', 'example.com:99999'),
  createScenario('headers-weak-full', 'weak.example', FULL_PAGE),
  createScenario('headers-failed', 'broken.example'),
  createScenario('domain-expiring-full', 'expiring.example', FULL_PAGE),
  createScenario('domain-whois-full', '例え.jp', FULL_PAGE),
  createScenario('domain-unregistered', 'unregistered.example'),
  createScenario('domain-no-service', 'example.es'),
  createScenario('domain-rate-limited', 'throttled.example'),
  createScenario('email-complete', 'no-mail.example'),
  createScenario('email-long-records-full', 'hosted.example', FULL_PAGE),
  createScenario('email-bare-full', 'bare.example', FULL_PAGE),
  createScenario('email-no-domain', 'unregistered.example'),
  {
    name: 'email-running',
    outcomes: {net: 'timeout'},
    run: app => startLookup(app, 'emailDns', 'example.org'),
  },
];
