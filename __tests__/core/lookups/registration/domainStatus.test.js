import {
  getDomainVerdict,
  getStatusMeanings,
} from '../../../../src/core/lookups/registration/domainStatus';

const NOW = new Date(2030, 5, 15, 12).getTime();

test('getStatusMeanings merges the RDAP and WHOIS spellings', () => {
  expect(
    getStatusMeanings([
      'client transfer prohibited',
      'serverTransferProhibited',
    ]),
  ).toEqual(['transferLocked']);
});

test.each([
  ['2031-06-15', [], 'registered'],
  [null, [], 'registered'],
  ['2030-07-01', [], 'expiringSoon'],
  ['2030-06-15', [], 'expiringSoon'],
  ['2030-06-14', [], 'expired'],
  ['2031-06-15', ['serverHold'], 'suspended'],
  ['2030-05-01', ['client hold', 'redemption period'], 'pendingDelete'],
])(
  'on 2030-06-15, expiry %s with statuses %j is %s',
  (expiresAt, statuses, expectedVerdict) => {
    expect(
      getDomainVerdict({outcome: 'registered', expiresAt, statuses}, NOW),
    ).toBe(expectedVerdict);
  },
);
