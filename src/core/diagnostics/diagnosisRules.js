import {summarizeSamples} from './sampleStatistics';

/** In the order that traffic depends on them. */
export const STAGE_IDS = ['router', 'internet', 'dns', 'ipv6'];

// The lower threshold of each grade. Internet probes cross the Wi-Fi link too,
// so the router's limits are the stricter: a Wi-Fi fault never grades better there.
const PROBE_LIMITS = {
  router: {
    lossPct: {fair: 3, poor: 3},
    avgMs: {fair: 40, poor: 100},
    jitterMs: {fair: 30, poor: 60},
  },
  internet: {
    lossPct: {fair: 3, poor: 6},
    avgMs: {fair: 150, poor: 300},
    jitterMs: {fair: 40, poor: 100},
  },
};
const SYMPTOMS = {lossPct: 'unstable', avgMs: 'slow', jitterMs: 'unstable'};

// The time of a lookup beyond one round trip to the internet.
const DNS_DELAY_LIMITS_MS = {fair: 200, poor: 350};

// Sampling error alone does not separate two series of 60 probes by this much.
const DECISIVE_LOSS_GAP_PCT = 25;

// The least share of a Wi-Fi fault that internet probes show. Loss has the most sampling error.
const MIN_FORWARDED_RATIOS = {lossPct: 0.1, avgMs: 0.5, jitterMs: 0.5};

const FAULT_GRADES = ['poor', 'fair'];
const GOOD = {grade: 'good', state: 'good'};

const IPV6_STAGES = {
  working: GOOD,
  noDns: {grade: 'ungraded', state: 'off'},
  noRoute: {grade: 'ungraded', state: 'off'},
  broken: {grade: 'poor', state: 'broken'},
};

/** `reason` says why the stage was not measured. */
export function createSkippedStage(reason) {
  return {grade: 'ungraded', state: 'skipped', reason};
}

export function createUnansweredStage() {
  return {grade: 'poor', state: 'noAnswer'};
}

/** Returns the `router` or `internet` stage. With a fault, `metric` names the figure at fault. */
export function gradeProbes(stageId, rawSamples) {
  const {samples, ...statistics} = summarizeSamples(rawSamples);
  if (statistics.avgMs === null) {
    return createUnansweredStage();
  }
  const limits = PROBE_LIMITS[stageId];
  for (const grade of FAULT_GRADES) {
    const metric = Object.keys(limits).find(
      name => statistics[name] >= limits[name][grade],
    );
    if (metric) {
      return {grade, state: SYMPTOMS[metric], metric, ...statistics};
    }
  }
  return {...GOOD, ...statistics};
}

/** `medianMs` is `null` when the resolver does not work. */
export function gradeDns(medianMs, internetStage) {
  if (medianMs === null) {
    return createUnansweredStage();
  }
  const delayMs = medianMs - internetStage.avgMs;
  const grade = FAULT_GRADES.find(name => delayMs >= DNS_DELAY_LIMITS_MS[name]);
  return grade ? {grade, state: 'slow', medianMs} : {...GOOD, medianMs};
}

export function gradeIpv6(verdict) {
  return {...IPV6_STAGES[verdict], verdict};
}

/**
 * Whether the router delays or drops only the probes addressed to itself. A real
 * Wi-Fi fault would show in the same metric of the probes that it forwards.
 */
export function isRouterLimitingProbes(router, internet) {
  const {metric} = router;
  return (
    metric !== undefined &&
    internet[metric] < router[metric] * MIN_FORWARDED_RATIOS[metric]
  );
}

/** Of equally bad stages the earliest wins, because it also degrades those after it. */
function findWorstStageId(stages) {
  if (
    stages.internet.state === 'noAnswer' ||
    stages.internet.lossPct - stages.router.lossPct >= DECISIVE_LOSS_GAP_PCT
  ) {
    return 'internet';
  }
  return FAULT_GRADES.flatMap(grade =>
    STAGE_IDS.filter(stageId => stages[stageId].grade === grade),
  )[0];
}

function getInternetCause({router, internet}) {
  if (router.reason === 'cellular') {
    return 'cellular';
  }
  if (internet.state === 'noAnswer') {
    return router.state === 'noAnswer' ? 'routerDown' : 'internetDown';
  }
  // Only the router stage can tell the Wi-Fi link from the line behind it.
  return router.state === 'skipped' ? 'connection' : 'uplink';
}

/** Returns the one cause that best explains `stages`, or `none`. */
export function findCause(stages) {
  switch (findWorstStageId(stages)) {
    case 'router':
      return 'wifi';
    case 'internet':
      return getInternetCause(stages);
    case 'dns':
      return stages.dns.state === 'noAnswer' ? 'dnsDown' : 'dnsSlow';
    case 'ipv6':
      return 'ipv6';
    default:
      return 'none';
  }
}
