const assert = require('node:assert/strict');
const {test} = require('node:test');

const {scanPorts} = require('../../src/core/lan/portScan');
const {runOnTestNetwork} = require('../support/testNetwork');
const {addDevice} = require('./homeLan');

test('scanPorts distinguishes open, closed and filtered ports', () =>
  runOnTestNetwork(async network => {
    const ip = '192.168.1.50';
    await addDevice(network, {ip, openPorts: [22], allowedPorts: [22, 53]});

    const results = await scanPorts(network.net, {ip});

    assert.deepEqual(results.slice(0, 3), [
      {port: 22, state: 'open'},
      {port: 53, state: 'closed'},
      {port: 80, state: 'filtered'},
    ]);
  }));
