function formatAvahiService({name, serviceType, port, txt = {}}) {
  const txtRecords = Object.entries(txt).map(
    ([key, value]) => `<txt-record>${key}=${value}</txt-record>`,
  );
  return `<service-group>
    <name>${name}</name>
    <service>
      <type>${serviceType}</type><port>${port}</port>${txtRecords.join('')}
    </service>
  </service-group>`;
}

/** Publishes `hostName` and `service` by mDNS. `isWorkstation` also publishes the host's MAC. */
function startAvahi(host, {hostName, service, isWorkstation = false}) {
  host.writeFile(
    'avahi/avahi-daemon.conf',
    `[server]
    host-name=${hostName}
    use-ipv6=no
    enable-dbus=no
    [publish]
    publish-workstation=${isWorkstation ? 'yes' : 'no'}`,
  );
  host.writeFile('avahi/services/host.service', formatAvahiService(service));
  // The mounts are visible to this process only, so each instance has its own PID file.
  const script = `mount --bind ${host.directory}/avahi /etc/avahi
    mkdir -p /run/avahi-daemon
    mount -t tmpfs tmpfs /run/avahi-daemon
    exec avahi-daemon --no-drop-root --no-chroot --no-rlimits`;
  return host.startDaemon('sh', ['-ec', script], {
    readyPattern: /successfully established/,
  });
}

function startNmbd(host, {netbiosName}) {
  const directoryOptions = [
    'lock directory',
    'state directory',
    'cache directory',
    'pid directory',
    'private dir',
    'nmbd:socket dir',
  ].map((option, index) => `${option} = ${host.directory}/samba-${index}`);
  const configPath = host.writeFile(
    'smb.conf',
    [
      '[global]',
      `netbios name = ${netbiosName}`,
      'local master = no',
      ...directoryOptions,
    ].join('\n'),
  );
  return host.startDaemon(
    'nmbd',
    [
      '--foreground',
      '--no-process-group',
      '--debug-stdout',
      '--debuglevel=3',
      `--log-basename=${host.directory}`,
      `--configfile=${configPath}`,
    ],
    {
      readyPattern: new RegExp(
        `Added netbios name ${netbiosName}<00>.* subnet ${host.ip}`,
      ),
    },
  );
}

function startMinidlna(host, {friendlyName}) {
  const configPath = host.writeFile(
    'minidlna.conf',
    [
      `friendly_name=${friendlyName}`,
      'network_interface=eth0',
      'inotify=no',
      ...['media_dir', 'db_dir', 'log_dir'].map(
        option => `${option}=${host.directory}`,
      ),
      '',
    ].join('\n'),
  );
  return host.startDaemon(
    'minidlnad',
    ['-d', '-f', configPath, '-P', `${host.directory}/minidlna.pid`],
    {readyPattern: /HTTP listening/},
  );
}

module.exports = {startAvahi, startMinidlna, startNmbd};
