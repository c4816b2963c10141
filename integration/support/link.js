const fs = require('node:fs');
const path = require('node:path');

const {createTemporaryDirectory} = require('./sandbox');
const {waitUntil} = require('./waitUntil');

const BURST_DURATION_MS = 4;
const MIN_BURST_BYTES = 16 * 1024;

let portCount = 0;

/**
 * Connects `host` to `bridge` in the namespace `fabric`, through an interface
 * with the CIDR `addresses`. Returns the functions that degrade that link.
 */
async function createLink({
  fabric,
  bridge,
  host,
  interfaceName,
  addresses,
  mac,
}) {
  const port = `port${++portCount}`;
  await fabric.runShell(`
    ip link add ${port} type veth peer name ${interfaceName} netns ${host.name}
    ip link set ${port} master ${bridge} up`);
  await host.runShell(`
    echo 0 > /proc/sys/net/ipv6/conf/${interfaceName}/accept_dad
    ip link set ${interfaceName} ${mac ? `address ${mac}` : ''} up
    for address in ${addresses.join(' ')}; do
      case $address in
        *:*) ip address add $address dev ${interfaceName} nodad ;;
        *) ip address add $address broadcast + dev ${interfaceName} ;;
      esac
    done`);

  async function setLoss(lossPct, {isPeriodic = false, match = ''} = {}) {
    const selector = isPeriodic
      ? `numgen inc mod ${Math.round(100 / lossPct)} == 0`
      : `numgen random mod 100 <= ${lossPct - 1}`;
    await host.applyNftables(`
      add table inet ${port}
      delete table inet ${port}
      table inet ${port} {
        chain loss {
          type filter hook prerouting priority raw
          icmpv6 type { nd-neighbor-solicit, nd-neighbor-advert } accept
          ${lossPct > 0 ? `iifname ${interfaceName} ${match} ${selector} drop` : ''}
        }
      }`);
  }

  async function setRate(rateMbps) {
    const bytesPerMs = (rateMbps * 1000) / 8;
    const burstBytes = Math.max(
      MIN_BURST_BYTES,
      bytesPerMs * BURST_DURATION_MS,
    );
    await fabric.runShell(
      `tc qdisc replace dev ${port} root tbf rate ${rateMbps}mbit burst ${burstBytes} latency 50ms`,
    );
  }

  // wirefilter delays frames in user space, for kernels without netem.
  async function addDelay(roundTripMs) {
    const [hostTap, bridgeTap, delayBridge] = ['a', 'b', 'br'].map(
      suffix => port + suffix,
    );
    const switchDirectory = path.join(createTemporaryDirectory(port), 'vde');
    await fabric.runShell(`
      ip link add ${delayBridge} up type bridge mcast_snooping 0
      ip tuntap add ${hostTap} mode tap
      ip tuntap add ${bridgeTap} mode tap
      ip link set ${port} master ${delayBridge}
      ip link set ${hostTap} master ${delayBridge} up
      ip link set ${bridgeTap} master ${bridge} up`);
    await fabric.startDaemon('vde_switch', [
      '--hub',
      '--tap',
      hostTap,
      '--sock',
      switchDirectory,
    ]);
    await waitUntil(() => fs.existsSync(path.join(switchDirectory, 'ctl')));
    await fabric.startDaemon('wirefilter', [
      ...['-v', `${switchDirectory}:tap://${bridgeTap}`],
      ...['-d', String(roundTripMs / 2)],
    ]);
    for (const tap of [hostTap, bridgeTap]) {
      await waitUntil(async () =>
        /LOWER_UP.*state forwarding/.test(
          await fabric.runShell(`bridge link show dev ${tap}`),
        ),
      );
    }
  }

  return {setLoss, setRate, addDelay};
}

module.exports = {createLink};
