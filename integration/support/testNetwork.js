const fs = require('node:fs');
const https = require('node:https');

const {createNet} = require('../../src/native/net/createNet');
const {issueCertificate} = require('./certificates');
const {startDnsmasq} = require('./dnsmasq');
const {createLink} = require('./link');
const {attachOwnNamespace, createNamespace} = require('./namespace');
const {SANDBOX_DIRECTORY, assertInSandbox} = require('./sandbox');

// enterSandbox.sh mounts this file over /etc/resolv.conf.
const RESOLVER_FILE = `${SANDBOX_DIRECTORY}/resolv.conf`;

const WIFI = {
  ssid: null,
  ip: '192.168.1.24',
  subnetMask: '255.255.255.0',
  gateway: '192.168.1.1',
};
const PHONE_IPV6 = '2001:db8:1::24';
const ROUTER_LAN = {ipv4: WIFI.gateway, ipv6: '2001:db8:1::1'};
const ROUTER_WAN = {ipv4: '198.51.100.2', ipv6: '2001:db8:2::2'};
const PROVIDER = {ipv4: '198.51.100.1', ipv6: '2001:db8:2::1'};

function listCidrAddresses({ipv4, ipv6}) {
  return [`${ipv4}/24`, `${ipv6}/64`];
}

function addDefaultRoutes(host, gateway) {
  return host.runShell(`
    ip route add default via ${gateway.ipv4}
    ip -6 route add default via ${gateway.ipv6}`);
}

/** Connects phone – bridge `lan` – router – bridge `wan` – internet. */
async function connectHosts({fabric, phone, router, internet}) {
  const connectHost = (host, interfaceName, bridge, addresses) =>
    createLink({
      fabric,
      bridge,
      host,
      interfaceName,
      addresses: listCidrAddresses(addresses),
    });
  await fabric.runShell(`
    ip link add lan up type bridge mcast_snooping 0
    ip link add wan up type bridge mcast_snooping 0`);
  const [wifiLink, uplink] = await Promise.all([
    connectHost(phone, 'wlan0', 'lan', {ipv4: WIFI.ip, ipv6: PHONE_IPV6}),
    connectHost(router, 'wan0', 'wan', ROUTER_WAN),
    connectHost(router, 'eth0', 'lan', ROUTER_LAN),
    connectHost(internet, 'eth0', 'wan', PROVIDER),
  ]);
  await addDefaultRoutes(phone, ROUTER_LAN);
  await addDefaultRoutes(router, PROVIDER);
  await addDefaultRoutes(internet, ROUTER_WAN);
  await router.runShell(`
    echo 1 > /proc/sys/net/ipv4/ip_forward
    echo 1 > /proc/sys/net/ipv6/conf/all/forwarding`);
  // A new namespace inherits this setting from the machine.
  await internet.runShell('echo 0 > /proc/sys/net/ipv4/ip_forward');
  return {wifiLink, uplink};
}

/** Builds the network in docs/test-network.md, with this process as the phone. */
async function createTestNetwork() {
  assertInSandbox();
  const phone = await attachOwnNamespace('phone');
  const [fabric, router, internet] = await Promise.all(
    ['fabric', 'router', 'internet'].map(createNamespace),
  );
  const namespaces = [phone, fabric, router, internet];
  const links = await connectHosts({fabric, phone, router, internet});

  // "--address=/#/" answers NXDOMAIN for every name without a record.
  const providerDns = await startDnsmasq(internet, PROVIDER.ipv4, [
    '--address=/#/',
  ]);
  const routerDns = await startDnsmasq(router, WIFI.gateway, [
    `--server=${PROVIDER.ipv4}`,
    '--bogus-priv',
  ]);
  fs.writeFileSync(RESOLVER_FILE, `nameserver ${WIFI.gateway}\n`);

  async function addLanHost({ip, mac, dnsName}) {
    const host = await createNamespace(`host-${ip}`);
    namespaces.push(host);
    await createLink({
      fabric,
      bridge: 'lan',
      host,
      interfaceName: 'eth0',
      addresses: [`${ip}/24`],
      mac,
    });
    await host.runShell(`ip route add default via ${WIFI.gateway}`);
    if (dnsName) {
      await routerDns.addOptions([`--host-record=${dnsName},${ip}`]);
    }
    return {...host, ip};
  }

  async function addInternetHost({hostName, addresses}) {
    for (const address of addresses) {
      await internet.runShell(`ip address replace ${address} dev lo`);
    }
    if (hostName) {
      await providerDns.addOptions(
        addresses.map(address => `--host-record=${hostName},${address}`),
      );
    }
  }

  async function serveHttps(
    {hostName, addresses, port = 443, certificate},
    handleRequest,
  ) {
    await addInternetHost({hostName, addresses});
    const credentials =
      certificate ?? issueCertificate({hostNames: [hostName, ...addresses]});
    for (const address of addresses) {
      await internet.listenTcp(https.createServer(credentials, handleRequest), {
        address,
        port,
      });
    }
  }

  async function close() {
    // The next network must not inherit keep-alive connections.
    https.globalAgent.destroy();
    await phone.runShell('ip link delete wlan0; nft flush ruleset');
    await Promise.all(namespaces.map(namespace => namespace.close()));
  }

  const connectionState = {type: 'wifi', wifi: WIFI};
  const connection = {
    getState: async () => connectionState,
    subscribe(listener) {
      listener(connectionState);
      return () => {};
    },
  };
  return {
    net: createNet({connection}),
    wifi: WIFI,
    phone,
    router,
    internet,
    ...links,
    routerDns,
    providerDns,
    addLanHost,
    addInternetHost,
    serveHttps,
    close,
  };
}

/** Resolves `run(network)` on a new test network, and closes it afterwards. */
async function runOnTestNetwork(run) {
  const network = await createTestNetwork();
  try {
    return await run(network);
  } finally {
    await network.close();
  }
}

module.exports = {createTestNetwork, runOnTestNetwork};
