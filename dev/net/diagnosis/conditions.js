// A link loses every `lossPeriod`th probe; `rttMs: null` means that it never answers.
const NORMAL_CONDITIONS = {
  router: {rttMs: 3},
  internet: {rttMs: 19},
  ipv6Route: 'missing',
  hasIpv6Dns: false,
  routerDnsMs: 34,
  dnsLossPeriod: Infinity,
  silentResolverIds: [],
  // What the system resolver returns for the first ad domains. The rest resolve.
  adAnswers: [],
  retiredAdDomainCount: 0,
};

const CONDITIONS_BY_OUTCOME = {
  lossyWifi: {
    router: {rttMs: 28, lossPeriod: 5},
    internet: {rttMs: 47, lossPeriod: 5},
    dnsLossPeriod: 3,
  },
  lossyUplink: {internet: {rttMs: 64, lossPeriod: 6}},
  distantUplink: {internet: {rttMs: 210}, routerDnsMs: 240},
  uplinkDown: {internet: {rttMs: null}, routerDnsMs: null, dnsLossPeriod: 1},
  silentRouter: {router: {rttMs: null}},
  slowDns: {routerDnsMs: 412, silentResolverIds: ['openDns']},
  dnsDown: {routerDnsMs: null},
  ipv6Working: {ipv6Route: 'working', hasIpv6Dns: true},
  ipv6WithoutDns: {ipv6Route: 'working'},
  ipv6Broken: {ipv6Route: 'broken', hasIpv6Dns: true},
  adBlocker: {adAnswers: Array(12).fill(['0.0.0.0', '::'])},
  partialAdBlocker: {
    adAnswers: [[], [], ['192.168.1.2'], ...Array(6).fill(['0.0.0.0'])],
    retiredAdDomainCount: 1,
  },
};

export const DIAGNOSIS_OUTCOMES = Object.keys(CONDITIONS_BY_OUTCOME);

export function getConditions({outcome}) {
  return {...NORMAL_CONDITIONS, ...CONDITIONS_BY_OUTCOME[outcome]};
}

export function hasRouterFault(context) {
  return getConditions(context).router !== NORMAL_CONDITIONS.router;
}

/** Counts a packet to `host`, and returns whether it is a `lossPeriod`th one. */
export function isNextPacketLost(host, lossPeriod, {memory}) {
  memory.packetCounts ??= {};
  memory.packetCounts[host] = (memory.packetCounts[host] ?? 0) + 1;
  return memory.packetCounts[host] % lossPeriod === 0;
}
