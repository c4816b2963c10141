import {parseWhoisReply} from '../../../../src/core/lookups/registration/whoisParser';
import {WHOIS_SAMPLES} from '../../../fixtures/whoisReplies';

test.each(WHOIS_SAMPLES)(
  'the layout of $domain is read',
  ({domain, reply, expected}) => {
    expect(parseWhoisReply(reply, domain)).toMatchObject({
      outcome: 'registered',
      nameServers: ['ns1.example.net'],
      ...expected,
    });
  },
);

test.each([
  ['No match!!', 'notRegistered'],
  ['no matching record.', 'notRegistered'],
  ['Domain: example.de\nStatus: free', 'notRegistered'],
  ['Domain: example.eu\nStatus: AVAILABLE', 'notRegistered'],
  ['No Found', 'notRegistered'],
  ['%% NOT FOUND', 'notRegistered'],
  ['The domain has not been registered.', 'notRegistered'],
  [
    'Domain not found.\n\nTerms: do not send too many queries.',
    'notRegistered',
  ],
  ['The domain you requested is prohibited.', 'reserved'],
  ['[Created on] 2001/01/01\n[Status] Reserved', 'reserved'],
  ['Requests of this client are not permitted.', 'noService'],
  ['Status: connect\nChanged: 2020-04-03T10:00:00+02:00', 'registered'],
])('%j means %s', (reply, outcome) => {
  expect(parseWhoisReply(reply, 'example.test')).toMatchObject({outcome});
});

test.each([
  '% Error: 55000000002 Connection refused; access control limit reached.',
  'WHOIS LIMIT EXCEEDED',
  'Queried interval is too short.',
])('%j is a rate limit', reply => {
  expect(() => parseWhoisReply(reply, 'example.test')).toThrow(
    expect.objectContaining({code: 'rateLimited'}),
  );
});
