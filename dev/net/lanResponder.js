import dnsPacket from 'dns-packet';

import {DEFAULT_HOSTS, HOSTS_BY_OUTCOME} from './lan/lanHosts';
import {
  buildDescriptionResponse,
  buildDnsReply,
  buildNodeStatusReply,
  buildSearchReply,
  buildServiceReply,
  DESCRIPTION_PORT,
} from './lan/lanPackets';

const LAN_RTT_MS = 3;
const BROWSE_DELAY_MS = 150;
const BOOT_DURATION_MS = 3000;
const WAKE_PORT = 9;
const MULTICAST_GROUPS = ['224.0.0.251', '239.255.255.250'];

function listHosts({outcome}) {
  return HOSTS_BY_OUTCOME[outcome] ?? DEFAULT_HOSTS;
}

function listAwakeHosts(context) {
  return listHosts(context).filter(
    ({ip, isAsleep}) =>
      !isAsleep || context.memory.bootTimes?.[ip] <= Date.now(),
  );
}

function findAwakeHost(ip, context) {
  return listAwakeHosts(context).find(host => host.ip === ip);
}

function getReverseName({ip}) {
  return `${ip.split('.').reverse().join('.')}.in-addr.arpa`;
}

function listDnsReplies(host, data, context) {
  const query = dnsPacket.decode(data);
  const [{type, name}] = query.questions;
  if (!host.openPorts?.includes(53) || type !== 'PTR') {
    return [];
  }
  const answers = listHosts(context)
    .filter(client => client.leaseName && getReverseName(client) === name)
    .map(({leaseName}) => ({type, name, data: `${leaseName}.lan`}));
  return [buildDnsReply(query, answers)];
}

function listMdnsReplies(host, data) {
  if (!host.mdnsName) {
    return [];
  }
  const query = dnsPacket.decode(data);
  const [{type, name}] = query.questions;
  if (name === getReverseName(host)) {
    return [
      buildDnsReply(query, [{type, name, data: `${host.mdnsName}.local`}]),
    ];
  }
  return host.services
    .filter(({serviceType}) => name === `${serviceType}.local`)
    .map(service => buildServiceReply(query, host, service));
}

const REPLY_BUILDERS_BY_PORT = {
  53: listDnsReplies,
  137: host => (host.netbiosName ? [buildNodeStatusReply(host)] : []),
  1900: host => (host.upnp ? [buildSearchReply(host)] : []),
  5353: listMdnsReplies,
};

function receiveMagicPacket(data, context) {
  const payload = data.toString('hex');
  const host = listHosts(context).find(
    ({mac = ''}) =>
      payload === 'ff'.repeat(6) + mac.replace(/:/g, '').repeat(16),
  );
  if (host) {
    const {memory} = context;
    memory.bootTimes = {
      [host.ip]: Date.now() + BOOT_DURATION_MS,
      ...memory.bootTimes,
    };
  }
}

/** A home network whose hosts answer with the bytes that real devices send. */
export const lanResponder = {
  outcomes: Object.keys(HOSTS_BY_OUTCOME),

  async probeTcp({host: ip, port}, context) {
    const host = findAwakeHost(ip, context);
    if (!host) {
      return ip.startsWith('192.168.') ? context.waitForTimeout() : undefined;
    }
    const isOpen = host.openPorts?.includes(port);
    if (!isOpen && host.hasFirewall) {
      return context.waitForTimeout();
    }
    await context.sleep(LAN_RTT_MS);
    return {status: isOpen ? 'open' : 'refused', rttMs: LAN_RTT_MS};
  },

  async requestTcp({host: ip, port}, context) {
    const host = findAwakeHost(ip, context);
    if (host?.upnp && port === DESCRIPTION_PORT) {
      await context.sleep(LAN_RTT_MS);
      return buildDescriptionResponse(host);
    }
  },

  async answerDatagram({host: destination, port, data, reply}, context) {
    if (port === WAKE_PORT) {
      receiveMagicPacket(data, context);
    }
    const replies = listAwakeHosts(context)
      .filter(
        ({ip}) => ip === destination || MULTICAST_GROUPS.includes(destination),
      )
      .flatMap(host =>
        (REPLY_BUILDERS_BY_PORT[port]?.(host, data, context) ?? []).map(
          replyData => ({host: host.ip, port, data: replyData}),
        ),
      );
    if (replies.length > 0) {
      await context.sleep(LAN_RTT_MS);
      replies.forEach(reply);
      return true;
    }
  },

  async browseMdns({serviceType, onService}, context) {
    await context.sleep(BROWSE_DELAY_MS);
    for (const {ip, mdnsName, services = []} of listAwakeHosts(context)) {
      services
        .filter(service => service.serviceType === serviceType)
        .forEach(({name, port, txt = {}}) =>
          onService({
            name,
            host: `${mdnsName}.local`,
            port,
            addresses: [ip],
            txt,
          }),
        );
    }
  },
};
