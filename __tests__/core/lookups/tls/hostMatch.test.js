import {coversHost} from '../../../../src/core/lookups/tls/hostMatch';

test.each([
  ['Example.COM', 'example.com', true],
  ['example.com', 'www.example.com', false],
  ['*.example.com', 'www.example.com', true],
  ['*.example.com', 'example.com', false],
  ['*.example.com', 'a.b.example.com', false],
  ['*.example.com', 'www.notexample.com', false],
  ['w*.example.com', 'www.example.com', false],
  ['*.com', 'example.com', false],
  ['192.0.2.7', '192.0.2.7', false],
])('the DNS name %s covers %s: %s', (dnsName, host, isCovered) => {
  expect(coversHost({dnsNames: [dnsName], ipAddresses: []}, host)).toBe(
    isCovered,
  );
});

test.each([
  ['192.0.2.7', '192.0.2.7', true],
  ['192.0.2.7', '192.0.2.8', false],
  ['2001:db8:0:0:0:0:0:1', '2001:db8::1', true],
])('the address %s covers %s: %s', (address, host, isCovered) => {
  expect(coversHost({dnsNames: [], ipAddresses: [address]}, host)).toBe(
    isCovered,
  );
});
