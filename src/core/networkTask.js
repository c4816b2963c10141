import {
  assertNotAborted,
  runCancellable,
  runWithChildSignal,
} from './cancellation';
import {CodedError} from './errors';

function isSameConnection(first, second) {
  return first.type === second.type && first.wifi?.ip === second.wifi?.ip;
}

/** Calls `onInterrupt(error)` on suspension or a network change. Returns the unsubscribe function. */
function subscribeToInterruptions(services, initialConnection, onInterrupt) {
  const unsubscribeFromAppState = services.appState.subscribe(state => {
    if (state === 'background') {
      onInterrupt(
        new CodedError(
          'appSuspended',
          'The app entered the background during the task',
        ),
      );
    }
  });
  const unsubscribeFromConnection = services.connection.subscribe(
    connection => {
      if (!isSameConnection(initialConnection, connection)) {
        onInterrupt(
          new CodedError(
            'networkChanged',
            'The connection changed during the task',
          ),
        );
      }
    },
  );
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromConnection();
  };
}

/** Throws when `scope` is unreachable. Resolves whether the LAN may be used. */
async function checkScope(services, scope, connection) {
  if (scope === 'lan' && !connection.wifi) {
    throw new CodedError('wifiRequired', 'scope=lan needs a Wi-Fi address');
  }
  if (scope !== 'lan' && connection.type === 'none') {
    throw new CodedError('offline', `scope=${scope} needs a connection`);
  }
  if (scope === 'internet' || !connection.wifi) {
    return false;
  }
  const permission = await services.permissions.requestLocalNetwork();
  if (scope === 'lan' && permission === 'denied') {
    throw new CodedError(
      'localNetworkDenied',
      'scope=lan needs the local network permission',
    );
  }
  return permission !== 'denied';
}

/**
 * Calls `run({net, connection, hasLanAccess, signal})` once `scope` is reachable,
 * and rejects if the app is suspended or the network changes before it settles.
 *
 * `scope` is `internet`, `lan`, or `internetAndLan` for a task that uses the LAN
 * when it can. The permission prompt comes first, so it is not an interruption.
 */
export async function runNetworkTask(services, {scope, signal}, run) {
  const connection = await services.connection.getState();
  assertNotAborted(signal);
  const hasLanAccess = await checkScope(services, scope, connection);
  // The screen timeout would suspend the app, and can be shorter than the task.
  const releaseWakeLock = services.wakeLock.acquire();
  return runWithChildSignal(signal, childSignal =>
    runCancellable({signal}, (resolve, reject) => {
      run({
        net: services.net,
        connection,
        hasLanAccess,
        signal: childSignal,
      }).then(resolve, reject);
      return subscribeToInterruptions(services, connection, reject);
    }),
  ).finally(releaseWakeLock);
}
