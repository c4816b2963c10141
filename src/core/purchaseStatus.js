const FAILURE_STATUSES = [
  'offline',
  'timeout',
  'unreachable',
  'refused',
  'unavailable',
  'unverified',
];

/** Returns the status for a billing `error`, or `null` for a cancellation, which needs no notice. */
export function getFailureStatus({code}) {
  if (code === 'cancelled') {
    return null;
  }
  return FAILURE_STATUSES.includes(code) ? code : 'unreachable';
}

/** Returns the status for the entitlement that Buy or Restore resolved, or `null` for a completed purchase. */
export function getResultStatus({premium, pending, source}) {
  if (pending) {
    return 'pending';
  }
  if (source === 'restore') {
    return premium ? 'restored' : 'nothingToRestore';
  }
  return premium ? null : 'unverified';
}
