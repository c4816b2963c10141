import {DNS_TIMING_DOMAINS} from '../../config';
import {assertNotAborted, runWithChildSignal} from '../cancellation';
import {checkForCaptivePortal} from '../diagnostics/captivePortal';
import {CodedError} from '../errors';
import {isPublicAddress} from './addressRanges';
import {createUncachedName, timeLookups} from './lookupTiming';
import {selectResolvers} from './resolverSelection';
import {openDnsClient} from './udpClient';

const QUERY_TIMEOUT_MS = 2000;
const MIN_NOTICEABLE_GAIN_MS = 30;
const MIN_RELIABLE_ANSWER_RATIO = 0.8;
const ANSWER_RCODES = ['NOERROR', 'NXDOMAIN'];
const STATUS_ORDER = ['answered', 'unreliable', 'refused', 'noAnswer'];

/** `sendQuery(name)` resolves the resolver's response, or `null` without one. */
async function measureResolver(sendQuery, signal) {
  // Untimed: proves that the resolver works, and has it cache each zone's name servers.
  const responses = await Promise.all(DNS_TIMING_DOMAINS.map(sendQuery));
  if (!responses.some(response => response?.addresses.some(isPublicAddress))) {
    return {
      status: responses.some(Boolean) ? 'refused' : 'noAnswer',
      medianMs: null,
    };
  }
  // A router answers cached names at once, however slow its upstream resolver is.
  const names = [...DNS_TIMING_DOMAINS, ...DNS_TIMING_DOMAINS].map(
    createUncachedName,
  );
  const timing = await timeLookups({names, signal}, async name => {
    const response = await sendQuery(name);
    return ANSWER_RCODES.includes(response?.rcode);
  });
  if (timing.answeredCount === 0) {
    return {status: 'noAnswer', medianMs: null};
  }
  const isReliable =
    timing.answeredCount / timing.sentCount >= MIN_RELIABLE_ANSWER_RATIO;
  return {status: isReliable ? 'answered' : 'unreliable', ...timing};
}

async function measureResolvers(net, {resolvers, signal}) {
  const client = await openDnsClient(net);

  async function sendQuery({address, port}, name) {
    try {
      return await client.sendQuery({
        address,
        port,
        name,
        timeoutMs: QUERY_TIMEOUT_MS,
        signal,
      });
    } catch {
      assertNotAborted(signal);
      return null;
    }
  }

  try {
    return await Promise.all(
      resolvers.map(async resolver => ({
        ...resolver,
        ...(await measureResolver(name => sendQuery(resolver, name), signal)),
      })),
    );
  } finally {
    client.close();
  }
}

function compareMeasurements(first, second) {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    first.medianMs - second.medianMs
  );
}

function getAdvice(ranking) {
  const [fastest] = ranking;
  const router = ranking.find(({kind}) => kind === 'router');
  if (fastest.status === 'unreliable') {
    return {advice: 'unreliable'};
  }
  if (router?.status !== 'answered') {
    return {advice: 'fastest'};
  }
  const gainMs = router.medianMs - fastest.medianMs;
  return {advice: gainMs < MIN_NOTICEABLE_GAIN_MS ? 'keep' : 'switch', gainMs};
}

/**
 * Times the public resolvers, `gateway` and `customResolver` over UDP. Resolves
 * `{ranking, advice, gainMs}`; `ranking` holds each resolver with its `status` and
 * `medianMs`, best first. Rejects when none answers.
 */
export async function compareResolvers(net, {signal, ...selection} = {}) {
  const resolvers = await selectResolvers(net, {...selection, signal});
  const [measurements] = await runWithChildSignal(signal, childSignal =>
    Promise.all([
      measureResolvers(net, {resolvers, signal: childSignal}),
      checkForCaptivePortal(net, {signal: childSignal}),
    ]),
  );
  const ranking = measurements.sort(compareMeasurements);
  if (ranking[0].medianMs === null) {
    throw new CodedError(
      ranking[0].status === 'refused' ? 'refused' : 'timeout',
      `None of ${ranking.length} resolvers answered`,
    );
  }
  return {ranking, ...getAdvice(ranking)};
}
