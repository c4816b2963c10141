import dnsPacket from 'dns-packet';

/** Returns the packet in `data`, or `null` unless it is a complete DNS response. */
export function decodeDnsResponse(data) {
  try {
    const packet = dnsPacket.decode(data);
    // For some truncated records, dns-packet reports an excess or NaN length instead of throwing.
    const isComplete = dnsPacket.decode.bytes <= data.length;
    return isComplete && packet.type === 'response' ? packet : null;
  } catch {
    // Any host can send any datagram to an open UDP port.
    return null;
  }
}
