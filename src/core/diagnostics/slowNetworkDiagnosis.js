import {checkForCaptivePortal} from './captivePortal';
import {
  findInternetEndpoint,
  findRouterEndpoint,
  sampleEndpoint,
  timeSystemResolver,
} from './diagnosisMeasurements';
import {
  createSkippedStage,
  createUnansweredStage,
  findCause,
  gradeDns,
  gradeIpv6,
  gradeProbes,
  isRouterLimitingProbes,
} from './diagnosisRules';
import {checkIpv6Path} from './ipv6Test';

const PROBE_COUNT = 10;
// Ten probes miss a loss of 10% one time in three, too often to name a cause.
const CONFIRMATION_PROBE_COUNT = 50;

function getRouterSkipReason(connection, hasLanAccess) {
  if (connection.type === 'cellular') {
    return 'cellular';
  }
  if (!connection.wifi?.gateway) {
    return 'noGateway';
  }
  return hasLanAccess ? null : 'permissionDenied';
}

/** Adds `probeCount` probes of `endpoint` to `rawSamples`, and resolves the graded stage. */
async function probeStage(
  net,
  {stageId, endpoint, rawSamples = [], probeCount = PROBE_COUNT, signal},
) {
  const newSamples = await sampleEndpoint(net, {endpoint, probeCount, signal});
  // Each series starts at t=0, and the statistics order samples by `t`.
  const allSamples = [...rawSamples, ...newSamples].map(({rttMs}, index) => ({
    t: index,
    rttMs,
  }));
  return {
    ...gradeProbes(stageId, allSamples),
    endpoint,
    rawSamples: allSamples,
  };
}

async function runRouterStage(net, {connection, hasLanAccess, signal}) {
  const skipReason = getRouterSkipReason(connection, hasLanAccess);
  if (skipReason) {
    return createSkippedStage(skipReason);
  }
  const {gateway} = connection.wifi;
  const endpoint = await findRouterEndpoint(net, {gateway, signal});
  const stage =
    endpoint && (await probeStage(net, {stageId: 'router', endpoint, signal}));
  return !stage || stage.state === 'noAnswer'
    ? createSkippedStage('routerSilent')
    : stage;
}

async function runInternetStage(net, {signal}) {
  const endpoint = await findInternetEndpoint(net, {signal});
  return endpoint
    ? probeStage(net, {stageId: 'internet', endpoint, signal})
    : createUnansweredStage();
}

/** Probes both links again over the same seconds, so that they are comparable. */
async function confirmProbeStages(net, {stages, signal}) {
  const [router, internet] = await Promise.all(
    ['router', 'internet'].map(stageId => {
      const {endpoint, rawSamples} = stages[stageId];
      const probeCount = CONFIRMATION_PROBE_COUNT;
      return endpoint
        ? probeStage(net, {stageId, endpoint, rawSamples, probeCount, signal})
        : stages[stageId];
    }),
  );
  return isRouterLimitingProbes(router, internet)
    ? {router: createSkippedStage('routerSilent'), internet}
    : {router, internet};
}

/** Packet loss can time out most lookups by chance, so a resolver must fail twice. */
async function confirmDnsStage(net, {stages, signal}) {
  if (stages.dns.state !== 'noAnswer') {
    return stages.dns;
  }
  const medianMs = await timeSystemResolver(net, {signal});
  return gradeDns(medianMs, stages.internet);
}

/**
 * Resolves `{cause, stages}`. `stages` maps each of `STAGE_IDS` to its `grade`,
 * `state` and figures. `onProgress({step, stages})` fires before each step with the
 * stages finished so far; `step` is a stage ID or `confirmation`.
 */
export async function diagnoseSlowNetwork(
  net,
  {connection, hasLanAccess, onProgress, signal},
) {
  const stages = {};
  const reportStep = step => onProgress?.({step, stages: {...stages}});

  reportStep('router');
  stages.router = await runRouterStage(net, {connection, hasLanAccess, signal});

  reportStep('internet');
  stages.internet = await runInternetStage(net, {signal});
  if (stages.internet.state === 'noAnswer') {
    if (stages.router.reason === 'routerSilent') {
      stages.router = createUnansweredStage();
    }
    stages.dns = createSkippedStage('noInternet');
    stages.ipv6 = createSkippedStage('noInternet');
    return {cause: findCause(stages), stages};
  }

  reportStep('dns');
  const medianMs = await timeSystemResolver(net, {signal});
  stages.dns = gradeDns(medianMs, stages.internet);

  reportStep('ipv6');
  const [{verdict}] = await Promise.all([
    checkIpv6Path(net, {signal}),
    checkForCaptivePortal(net, {signal}),
  ]);
  stages.ipv6 = gradeIpv6(verdict);

  reportStep('confirmation');
  const [probeStages, dns] = await Promise.all([
    confirmProbeStages(net, {stages, signal}),
    confirmDnsStage(net, {stages, signal}),
  ]);
  const confirmedStages = {...stages, ...probeStages, dns};
  return {cause: findCause(confirmedStages), stages: confirmedStages};
}
