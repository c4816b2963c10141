/**
 * Counts the holders of the system's one keep-awake flag, which `setKeepAwake(isEnabled)`
 * sets. `acquire()` returns the function that releases that hold.
 */
export function createWakeLock(setKeepAwake) {
  let holderCount = 0;
  return {
    acquire() {
      holderCount += 1;
      setKeepAwake(true);
      return () => {
        holderCount -= 1;
        setKeepAwake(holderCount > 0);
      };
    },
  };
}
