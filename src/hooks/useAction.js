import {useRef, useState} from 'react';

/**
 * Runs an action that cannot be cancelled, such as a save. `run` does nothing
 * while an earlier call is in progress, so a double tap acts once.
 */
export function useAction(performAction) {
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState('idle');

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    try {
      await performAction(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return {run, isRunning: status === 'running', hasFailed: status === 'failed'};
}
