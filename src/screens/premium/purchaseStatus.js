export const PURCHASE_STATUSES = {
  restored: {tone: 'success', icon: 'check-circle'},
  pending: {tone: 'warning', icon: 'hourglass-top'},
  nothingToRestore: {tone: 'neutral', icon: 'search-off'},
  lapsed: {tone: 'neutral', icon: 'info'},
  offline: {tone: 'warning', icon: 'cloud-off'},
  timeout: {tone: 'error', icon: 'schedule'},
  unreachable: {tone: 'error', icon: 'cloud-off'},
  refused: {tone: 'error', icon: 'credit-card-off'},
  unavailable: {tone: 'warning', icon: 'block'},
  unverified: {tone: 'error', icon: 'gpp-maybe'},
};

/** Returns the status for a billing `error`, or `null` for a cancellation, which needs no notice. */
export function getFailureStatus({code}) {
  if (code === 'cancelled') {
    return null;
  }
  return code in PURCHASE_STATUSES ? code : 'unreachable';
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
