import {createFakeNet} from '../../../dev/fakeNet';
import {CodedError} from '../../../src/core/errors';
import {browseServices} from '../../../src/core/lan/mdnsBrowse';
import {installFakeClock, runToCompletion} from '../../support/fakeClock';

const PRINTER = {
  name: 'Study Printer',
  host: 'printer.local',
  port: 631,
  addresses: ['192.168.1.23'],
  txt: {rp: 'ipp/print'},
};

/** Returns a `net` that reports `announcements` for `_ipp._tcp` and fails every other browse. */
function createPrinterNet(announcements) {
  return {
    async browseMdns({serviceType, onService}) {
      if (serviceType !== '_ipp._tcp') {
        throw new CodedError('networkError', `Cannot browse ${serviceType}`);
      }
      announcements.forEach(onService);
    },
  };
}

beforeEach(installFakeClock);

test('browseServices resolves the services of one type when other browses fail', async () => {
  const services = await browseServices(createPrinterNet([PRINTER]));

  expect(services).toEqual([
    {
      ...PRINTER,
      serviceType: '_ipp._tcp',
      kind: 'printer',
      host: 'printer.local',
    },
  ]);
});

test('browseServices reports a repeated announcement once', async () => {
  const onService = jest.fn();

  await browseServices(createPrinterNet([PRINTER, PRINTER]), {onService});

  expect(onService).toHaveBeenCalledTimes(1);
});

test('browseServices ignores an announcement without a name', async () => {
  expect(await browseServices(createPrinterNet([null, {port: 631}]))).toEqual(
    [],
  );
});

test('browseServices substitutes empty values for missing addresses and TXT', async () => {
  const [service] = await browseServices(
    createPrinterNet([{name: 'Printer', txt: null}]),
  );

  expect(service).toMatchObject({addresses: [], txt: {}});
});

test('browseServices rejects when every browse fails', async () => {
  const error = new CodedError('networkError', 'mDNS is unavailable');

  await expect(
    browseServices({browseMdns: () => Promise.reject(error)}),
  ).rejects.toBe(error);
});

test('browseServices runs six browses at a time', async () => {
  const net = createFakeNet();
  const openCounts = [];
  function browseMdns(request) {
    const browse = net.browseMdns(request);
    openCounts.push(net.getOpenSocketCount());
    return browse;
  }

  await runToCompletion(browseServices({browseMdns}));

  expect(Math.max(...openCounts)).toBe(6);
});

test('browseServices rejects when its signal aborts', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);

  const browse = browseServices(createFakeNet(), {signal: controller.signal});

  await expect(runToCompletion(browse)).rejects.toMatchObject({
    code: 'aborted',
  });
});
