import {CodedError} from './errors';

function createAbortError() {
  return new CodedError('aborted', 'The operation was aborted by its signal');
}

export function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw createAbortError();
  }
}

/** Calls `listener` when `signal` aborts, or now if it has. Returns the unsubscribe function. */
export function subscribeToAbort(signal, listener) {
  if (signal?.aborted) {
    listener();
  }
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/**
 * Runs a callback-style operation under an optional `timeoutMs` and `signal`.
 * `start(resolve, reject)` may return a function that releases its resources;
 * it runs once, before the returned promise settles.
 */
export async function runCancellable({timeoutMs, signal}, start) {
  assertNotAborted(signal);
  let timer;
  let unsubscribe;
  let release;
  try {
    return await new Promise((resolve, reject) => {
      unsubscribe = subscribeToAbort(signal, () => reject(createAbortError()));
      if (timeoutMs !== undefined) {
        timer = setTimeout(() => {
          reject(
            new CodedError(
              'timeout',
              `No result within timeoutMs=${timeoutMs}`,
            ),
          );
        }, timeoutMs);
      }
      release = start(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    unsubscribe();
    release?.();
  }
}

/** Settles as `promise` does, unless `timeoutMs` elapses or `signal` aborts first. */
export function waitForPromise(promise, {timeoutMs, signal}) {
  // Marks the rejection as handled when `signal` has already aborted.
  promise.catch(() => {});
  return runCancellable({timeoutMs, signal}, (resolve, reject) => {
    promise.then(resolve, reject);
  });
}

export function sleepFor(durationMs, signal) {
  return runCancellable({signal}, resolve => {
    const timer = setTimeout(resolve, durationMs);
    return () => clearTimeout(timer);
  });
}

/**
 * Calls `run(childSignal)`. The child signal aborts with `signal` and when `run`
 * settles, so no concurrent request outlives the operation that started it.
 */
export async function runWithChildSignal(signal, run) {
  const controller = new AbortController();
  const unsubscribe = subscribeToAbort(signal, () => controller.abort());
  try {
    return await run(controller.signal);
  } finally {
    unsubscribe();
    controller.abort();
  }
}
