import {APPLICATION_ID, PLAY_STORE_PAGE_URL} from '../src/config';
import {CodedError} from '../src/core/errors';
import {createOutcomeSwitch} from './outcomeSwitch';

export const NEWER_RELEASE = {
  version: '1.1.0',
  url: PLAY_STORE_PAGE_URL + APPLICATION_ID,
};

export function createFakeAppUpdate() {
  const outcomeSwitch = createOutcomeSwitch([
    'upToDate',
    'updateAvailable',
    'unreachable',
  ]);
  return {
    ...outcomeSwitch,
    getInstalledVersion: () => '1.0.0',
    async getLatestRelease() {
      const outcome = outcomeSwitch.getOutcome();
      if (outcome === 'unreachable') {
        throw new CodedError('unreachable', 'Simulated outcome=unreachable');
      }
      return outcome === 'updateAvailable' ? NEWER_RELEASE : null;
    },
  };
}
