import {
  addKnownDetails,
  buildScanSession,
  compareScans,
} from '../../../src/core/devices/scanHistory';
import {
  createFoundDevice,
  createScan,
  mergeScans,
} from '../../support/deviceFixtures';

function createDevices(lastOctetsByName) {
  return Object.entries(lastOctetsByName).map(([name, lastOctet]) =>
    createFoundDevice(lastOctet, {name}),
  );
}

test('compareScans separates added, removed, moved and unchanged devices', () => {
  const earlier = createDevices({NAS: 5, TV: 6, Laptop: 7});
  const later = createDevices({NAS: 5, Tablet: 6, Laptop: 8});

  const changes = compareScans(
    buildScanSession(createScan(1, earlier), mergeScans(earlier)),
    buildScanSession(createScan(2, later), mergeScans(earlier, later)),
  );

  expect(changes).toMatchObject({
    added: [{name: 'Tablet'}],
    removed: [{name: 'TV'}],
    moved: [{name: 'Laptop', previousIp: '192.168.1.7', ip: '192.168.1.8'}],
    unchanged: [{name: 'NAS'}],
  });
});

test('addKnownDetails keeps a device that its network no longer has', () => {
  const devices = createDevices({NAS: 5});
  const network = mergeScans(devices);
  const session = buildScanSession(createScan(1, devices), network);

  const scan = addKnownDetails(session, [{...network, devices: []}]);

  expect(scan.devices).toMatchObject([{name: 'NAS', isForgotten: true}]);
});
