import {foldCharacters} from './normalization';

// Matching time grows faster than the length, and no Wi-Fi password is longer than 64.
export const MAX_CHECKED_LENGTH = 128;

let estimator;

function loadLongWords() {
  return Object.fromEntries(
    Object.entries(require('../../data/longWords.json')).map(
      ([language, words]) => [language, words.split(',')],
    ),
  );
}

/** Builds the dictionaries on first use, because that blocks the JavaScript thread. */
function getEstimator() {
  if (!estimator) {
    const {ZxcvbnFactory} = require('@zxcvbn-ts/core');
    const {adjacencyGraphs, dictionary} = require('@zxcvbn-ts/language-common');
    estimator = new ZxcvbnFactory({
      dictionary: {...dictionary, ...loadLongWords()},
      graphs: adjacencyGraphs,
    });
  }
  return estimator;
}

/**
 * Returns zxcvbn's `score` from 0 to 4 and its advice codes. `guessSeconds` is
 * for an offline attack on a slow hash, which is how a Wi-Fi password is attacked.
 */
export function checkPasswordStrength(password) {
  const {score, crackTimes, feedback} = getEstimator().check(
    foldCharacters(password),
  );
  return {
    score,
    guessSeconds: crackTimes.offlineSlowHashingXPerSecond.seconds,
    warningCode: feedback.warning,
    suggestionCodes: feedback.suggestions,
  };
}
