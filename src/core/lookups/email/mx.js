const MX_POINTS = 30;

function parseMxRecord(record) {
  const [priority, host = ''] = record.trim().split(/\s+/);
  return {priority: Number(priority), host: host.replace(/\.$/, '')};
}

function getFinding(exchanges) {
  if (exchanges.length === 0) {
    return 'missing';
  }
  // RFC 7505: an exchange at the root name declares that the domain takes no mail.
  return exchanges.every(({host}) => host === '') ? 'nullMx' : 'valid';
}

export function evaluateMx(records) {
  const exchanges = records
    .map(parseMxRecord)
    .sort((first, second) => first.priority - second.priority);
  return {
    id: 'mx',
    finding: getFinding(exchanges),
    points: exchanges.length > 0 ? MX_POINTS : 0,
    maxPoints: MX_POINTS,
    records: exchanges.map(({priority, host}) => `${priority} ${host || '.'}`),
    sourceDomain: null,
  };
}
