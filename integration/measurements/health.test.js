const assert = require('node:assert/strict');
const {test} = require('node:test');

const {assessHealth} = require('../../src/core/diagnostics/healthAssessment');
const {runHealthTest} = require('../../src/core/diagnostics/healthTest');
const {issueCertificate} = require('../support/certificates');
const {runOnTestNetwork} = require('../support/testNetwork');
const {TARGETS, dropProbes, startTargets} = require('./servers');

const [target] = TARGETS;
const SHORT_RUN = {host: target.host, probeCount: 10, intervalMs: 50};

test('runHealthTest reports no loss on a clean link', () =>
  runOnTestNetwork(async network => {
    await startTargets(network);

    const {lossPct} = await runHealthTest(network.net, SHORT_RUN);

    assert.equal(lossPct, 0);
  }));

test('runHealthTest reports a dropped SYN as loss, although the kernel resends it', () =>
  runOnTestNetwork(async network => {
    await startTargets(network);
    await dropProbes(network, target.address, 10);

    const {lossPct} = await runHealthTest(network.net, SHORT_RUN);

    assert.equal(lossPct, 10);
  }));

test('runHealthTest does not time a DNS sinkhole', () =>
  runOnTestNetwork(async ({net, routerDns}) => {
    await routerDns.addOptions([`--address=/${target.host}/0.0.0.0`]);

    const {lossPct} = await runHealthTest(net, SHORT_RUN);

    assert.equal(lossPct, 100);
  }));

test('runHealthTest rejects when the host does not resolve', () =>
  runOnTestNetwork(({net}) =>
    assert.rejects(runHealthTest(net, SHORT_RUN), {code: 'dnsFailure'}),
  ));

test('assessHealth finds that the other targets answer when one is blocked', () =>
  runOnTestNetwork(async network => {
    await startTargets(network);
    await dropProbes(network, target.address, 1);

    const {lossPct, otherFailedTargets} = await assessHealth(network.net, {
      target,
    });

    assert.equal(lossPct, 100);
    assert.deepEqual(otherFailedTargets, []);
  }));

test('assessHealth rejects when a captive portal answers for the target', () =>
  runOnTestNetwork(async network => {
    await startTargets(
      network,
      issueCertificate({hostNames: ['portal.example']}),
    );

    await assert.rejects(assessHealth(network.net, {target}), {
      code: 'tlsFailure',
    });
  }));
