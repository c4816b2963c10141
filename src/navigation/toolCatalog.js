/** Each tool's `id` is its key in `ROUTES` and in the `tools` translations. */
export const TOOL_GROUPS = [
  {
    id: 'fix',
    tools: [
      {id: 'slowNetwork', icon: 'troubleshoot'},
      {id: 'dnsCompare', icon: 'compare-arrows'},
      {id: 'ipv6Test', icon: 'alt-route'},
      {id: 'adBlockCheck', icon: 'block'},
    ],
  },
  {
    id: 'home',
    tools: [
      {id: 'wakeOnLan', icon: 'power-settings-new'},
      {id: 'mdnsBrowser', icon: 'cast'},
      {id: 'status', icon: 'wifi'},
      {id: 'publicIdentity', icon: 'public'},
      {id: 'routerDefaults', icon: 'router'},
      {id: 'dnsList', icon: 'dns'},
    ],
  },
  {
    id: 'share',
    tools: [
      {id: 'hotspotQr', icon: 'wifi-tethering'},
      {id: 'scanQr', icon: 'qr-code-scanner'},
      {id: 'passwordGenerator', icon: 'password'},
      {id: 'strengthChecker', icon: 'shield'},
    ],
  },
  {
    id: 'websites',
    tools: [
      {id: 'tlsInspector', icon: 'verified-user'},
      {id: 'headerCheck', icon: 'policy'},
      {id: 'domainLookup', icon: 'travel-explore'},
      {id: 'emailDns', icon: 'mark-email-read'},
    ],
  },
];

export const TOOL_COUNT = TOOL_GROUPS.flatMap(group => group.tools).length;
