/**
 * Starts dnsmasq on `address` of `host`. `addOptions(options)` restarts it with
 * more command-line options.
 */
async function startDnsmasq(host, address, initialOptions) {
  const options = [
    '--no-daemon',
    '--conf-file=/dev/null',
    '--no-hosts',
    '--no-resolv',
    '--cache-size=0',
    '--bind-interfaces',
    `--listen-address=${address}`,
  ];
  let daemon;

  async function addOptions(extraOptions) {
    options.push(...extraOptions);
    await daemon?.stop();
    daemon = await host.startDaemon('dnsmasq', options, {
      readyPattern: /started/,
    });
  }

  // Restarts run in sequence, as two instances cannot share the port.
  let lastRestart = addOptions(initialOptions);
  await lastRestart;
  return {
    addOptions: extraOptions =>
      (lastRestart = lastRestart.then(() => addOptions(extraOptions))),
    stop: () => daemon.stop(),
  };
}

module.exports = {startDnsmasq};
