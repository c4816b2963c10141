/**
 * The switchable part of a stand-in. The first of `outcomes` is the default. The
 * preview's panel lists every service that spreads this object.
 */
export function createOutcomeSwitch(outcomes) {
  const listeners = new Set();
  let [currentOutcome] = outcomes;
  return {
    outcomes,
    getOutcome: () => currentOutcome,
    setOutcome(outcome) {
      if (!outcomes.includes(outcome)) {
        throw new RangeError(
          `outcome must be one of ${outcomes.join(', ')}, got ${outcome}`,
        );
      }
      currentOutcome = outcome;
      [...listeners].forEach(listener => listener(outcome));
    },
    subscribeToOutcome(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
