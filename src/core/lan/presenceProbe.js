// Windows accepts connections on 445, and most other devices refuse them.
export const SWEEP_PORT = 445;

// The ports that a server's firewall most often leaves open.
export const SERVER_PORTS = [80, 443, 22];

const PROBE_TIMEOUT_MS = 800;

/** Resolves `open` or `refused`, either of which proves that a device is at `ip`, or else `null`. */
export async function probePresence(net, {ip, port, signal}) {
  try {
    const {status} = await net.probeTcp({
      host: ip,
      port,
      timeoutMs: PROBE_TIMEOUT_MS,
      signal,
    });
    return status === 'open' || status === 'refused' ? status : null;
  } catch {
    return null;
  }
}
