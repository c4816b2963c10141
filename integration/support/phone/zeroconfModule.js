const dgram = require('node:dgram');

const dnsPacket = require('dns-packet');

const {deviceEvents} = require('./deviceEvents');

const MDNS_ADDRESS = '224.0.0.251';
const MDNS_PORT = 5353;
const QUERY_INTERVAL_MS = 1000;

const sockets = new Map();

function decodeRecords(message) {
  try {
    const {type, answers, additionals} = dnsPacket.decode(message);
    return type === 'response' ? [...answers, ...additionals] : [];
  } catch {
    return [];
  }
}

function parseTxtRecord(strings) {
  const entries = strings
    .filter(string => string.length > 0)
    .map(string => {
      const [key, ...valueParts] = string.toString().split('=');
      return [key, valueParts.join('=')];
    });
  return Object.fromEntries(entries);
}

/** Calls `onService` once for each instance of `typeName`. Returns the socket. */
function browseServices(typeName, onService) {
  const socket = dgram.createSocket({type: 'udp4', reuseAddr: true});
  const records = [];
  const sentQuestions = new Set();
  const reportedNames = new Set();

  /** Returns the data of the matching records, and queries once an interval. */
  function lookUpRecords(name, type) {
    const matches = records.filter(
      record => record.name === name && record.type === type,
    );
    const isComplete = type !== 'PTR' && matches.length > 0;
    if (!isComplete && !sentQuestions.has(`${type} ${name}`)) {
      sentQuestions.add(`${type} ${name}`);
      const query = dnsPacket.encode({questions: [{name, type}]});
      socket.send(query, MDNS_PORT, MDNS_ADDRESS, () => {});
    }
    return [...new Set(matches.map(record => record.data))];
  }

  function resolveServices() {
    for (const fullName of lookUpRecords(typeName, 'PTR')) {
      const [location] = lookUpRecords(fullName, 'SRV');
      const [txtStrings] = lookUpRecords(fullName, 'TXT');
      const addresses = location ? lookUpRecords(location.target, 'A') : [];
      if (txtStrings && addresses.length > 0 && !reportedNames.has(fullName)) {
        reportedNames.add(fullName);
        onService({
          name: fullName.slice(0, -`.${typeName}`.length),
          fullName,
          host: `${location.target}.`,
          port: location.port,
          addresses,
          txt: parseTxtRecord(txtStrings),
        });
      }
    }
  }

  socket.on('message', message => {
    records.push(...decodeRecords(message));
    resolveServices();
  });
  socket.bind(MDNS_PORT, () => {
    socket.addMembership(MDNS_ADDRESS);
    socket.setMulticastTTL(255);
    resolveServices();
    const timer = setInterval(() => {
      sentQuestions.clear();
      resolveServices();
    }, QUERY_INTERVAL_MS);
    socket.on('close', () => clearInterval(timer));
  });
  return socket;
}

/** The native half of react-native-zeroconf. */
const zeroconfModule = {
  scan(scanId, type, protocol) {
    const socket = browseServices(`_${type}._${protocol}.local`, service =>
      deviceEvents.emit('RNZeroconfResolved', {...service, scanId}),
    );
    sockets.set(scanId, socket);
  },
  stop(scanId) {
    sockets.get(scanId).close();
    sockets.delete(scanId);
  },
};

module.exports = {zeroconfModule};
