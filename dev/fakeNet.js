import {
  runCancellable,
  runWithChildSignal,
  sleepFor,
  waitForPromise,
} from '../src/core/cancellation';
import {CodedError} from '../src/core/errors';
import {diagnosisResponder} from './net/diagnosisResponder';
import {faultResponder} from './net/faultResponder';
import {lanResponder} from './net/lanResponder';
import {lookupResponder} from './net/lookupResponder';
import {measurementResponder} from './net/measurementResponder';
import {createOutcomeSwitch} from './outcomeSwitch';

function rejectUnknownHost({host, url}) {
  return Promise.reject(
    new CodedError('dnsFailure', `No simulated server for ${host ?? url}`),
  );
}

const defaultResponder = {
  probeTcp: (request, {waitForTimeout}) => waitForTimeout(),
  requestTcp: rejectUnknownHost,
  requestHttp: rejectUnknownHost,
  downloadBytes: rejectUnknownHost,
  getCertificateChain: rejectUnknownHost,
  resolveHost: () => [],
};

/**
 * A responder simulates some hosts. It has any of the `net` methods, called as
 * `method(request, {outcome, memory, sleep, waitForTimeout})`, and resolves
 * `undefined` to pass a request on. Its `answerDatagram({host, port, data, reply})`
 * calls `reply({host, port, data})`. `memory` is an object that lasts as long as
 * the `net`, and a responder's `outcomes` are added to the switch.
 */
const RESPONDERS = [
  faultResponder,
  diagnosisResponder,
  measurementResponder,
  lanResponder,
  lookupResponder,
  defaultResponder,
];

const PROBE_FAILURE_CODES = ['timeout', 'refused', 'unreachable'];

/** A simulated network that sends no traffic. `requests` lists every call. */
export function createFakeNet() {
  const outcomeSwitch = createOutcomeSwitch([
    'normal',
    ...RESPONDERS.flatMap(responder => responder.outcomes ?? []),
  ]);
  const requests = [];
  const memory = {};
  let openSocketCount = 0;

  async function callResponders(method, request, signal) {
    const context = {
      outcome: outcomeSwitch.getOutcome(),
      memory,
      sleep: durationMs => sleepFor(durationMs, signal),
      waitForTimeout: () => runCancellable({signal}, () => {}),
    };
    for (const responder of RESPONDERS) {
      const response = await responder[method]?.(request, context);
      if (response !== undefined) {
        return response;
      }
    }
  }

  async function sendRequest(method, request) {
    requests.push({method, ...request});
    openSocketCount += 1;
    try {
      return await runWithChildSignal(request.signal, signal =>
        waitForPromise(callResponders(method, request, signal), request),
      );
    } finally {
      openSocketCount -= 1;
    }
  }

  async function probeTcp(request) {
    try {
      return await sendRequest('probeTcp', request);
    } catch (error) {
      if (!PROBE_FAILURE_CODES.includes(error.code)) {
        throw error;
      }
      return {status: error.code, rttMs: error.code === 'refused' ? 1 : null};
    }
  }

  async function browseMdns({timeoutMs, ...request}) {
    await runWithChildSignal(request.signal, signal => {
      sendRequest('browseMdns', {...request, signal}).catch(ignoreAbort);
      return sleepFor(timeoutMs, signal);
    });
  }

  async function openUdpSocket({onMessage}) {
    const controller = new AbortController();
    const {signal} = controller;
    const reply = message => !signal.aborted && onMessage(message);
    openSocketCount += 1;
    signal.addEventListener('abort', () => (openSocketCount -= 1));
    return {
      async send(datagram) {
        requests.push({method: 'sendDatagram', ...datagram});
        callResponders('answerDatagram', {...datagram, reply}, signal).catch(
          ignoreAbort,
        );
      },
      close: () => controller.abort(),
    };
  }

  return {
    ...outcomeSwitch,
    requests,
    getOpenSocketCount: () => openSocketCount,
    probeTcp,
    browseMdns,
    openUdpSocket,
    requestTcp: request => sendRequest('requestTcp', request),
    requestHttp: request => sendRequest('requestHttp', request),
    downloadBytes: request => sendRequest('downloadBytes', request),
    resolveHost: request => sendRequest('resolveHost', request),
    getCertificateChain: request => sendRequest('getCertificateChain', request),
  };
}

function ignoreAbort(error) {
  if (error.code !== 'aborted') {
    throw error;
  }
}
