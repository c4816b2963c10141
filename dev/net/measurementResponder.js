import {HEALTH_TARGETS, SPEED_DOWNLOAD_URL} from '../../src/config';
import {lookupResponder} from './lookupResponder';

const TARGETS = HEALTH_TARGETS.map((target, index) => ({
  ...target,
  address: `203.0.113.${201 + index}`,
  minRttMs: 14 + 3 * index,
}));

// Successive probes cycle through `delaysMs`; every `lossPeriod`th one is lost.
const NORMAL_LINK = {
  mbps: 284,
  delaysMs: [3, 1, 4, 8, 2, 0, 6, 3, 19, 7, 2, 1, 5],
  lossPeriod: Infinity,
  blockedTargetIds: [],
};
const LINKS = {
  netflixBlocked: {blockedTargetIds: ['netflix']},
  googleAndNetflixBlocked: {blockedTargetIds: ['google', 'netflix']},
  unstableLink: {mbps: 38, lossPeriod: 17},
  jitteryLink: {mbps: 12, delaysMs: [10, 240, 30, 0, 410, 60, 180]},
  slowLink: {mbps: 2.4, delaysMs: [310, 318, 305, 322, 309]},
};

const RETRANSMISSION_DELAY_MS = 1000;
const FIRST_BYTE_DELAY_MS = 60;
// Android's rate of progress events.
const PROGRESS_INTERVAL_MS = 100;

function getLink(outcome) {
  return {...NORMAL_LINK, ...LINKS[outcome]};
}

function resolveHost({host}) {
  const target = TARGETS.find(candidate => candidate.host === host);
  return target && [target.address];
}

async function probeTcp({host}, {outcome, memory, sleep, waitForTimeout}) {
  const target = TARGETS.find(({address}) => address === host);
  if (!target) {
    return;
  }
  const {delaysMs, lossPeriod, blockedTargetIds} = getLink(outcome);
  if (blockedTargetIds.includes(target.id)) {
    return waitForTimeout();
  }
  const probeNumber = (memory.healthProbeCount ?? 0) + 1;
  memory.healthProbeCount = probeNumber;
  const rttMs =
    target.minRttMs +
    delaysMs[probeNumber % delaysMs.length] +
    (probeNumber % lossPeriod === 0 ? RETRANSMISSION_DELAY_MS : 0);
  await sleep(rttMs);
  return {status: 'open', rttMs};
}

function getCertificateChain({host}, context) {
  if (context.outcome === 'captivePortal' && resolveHost({host})) {
    return lookupResponder.getCertificateChain(
      {host: 'self-signed.example'},
      context,
    );
  }
}

/** Shares the bytes that the link has carried since the last call among its transfers. */
function advanceDownlink(downlink, mbps) {
  const nowMs = performance.now();
  const carriedBytes = ((nowMs - downlink.updatedAtMs) * mbps * 1000) / 8;
  downlink.updatedAtMs = nowMs;
  for (const transfer of downlink.transfers) {
    transfer.byteCount += carriedBytes / downlink.transfers.size;
  }
}

async function downloadBytes({url, onProgress}, {outcome, memory, sleep}) {
  if (!url.startsWith(SPEED_DOWNLOAD_URL)) {
    return;
  }
  const {mbps} = getLink(outcome);
  const totalBytes = Number(new URL(url).searchParams.get('bytes'));
  memory.downlink ??= {transfers: new Set(), updatedAtMs: 0};
  const {downlink} = memory;
  const transfer = {byteCount: 0};

  await sleep(FIRST_BYTE_DELAY_MS);
  advanceDownlink(downlink, mbps);
  downlink.transfers.add(transfer);
  try {
    while (transfer.byteCount < totalBytes) {
      const bytesPerMs = (mbps * 1000) / 8 / downlink.transfers.size;
      const remainingMs = (totalBytes - transfer.byteCount) / bytesPerMs;
      await sleep(Math.min(PROGRESS_INTERVAL_MS, Math.ceil(remainingMs)));
      advanceDownlink(downlink, mbps);
      onProgress(Math.min(totalBytes, Math.round(transfer.byteCount)));
    }
  } finally {
    downlink.transfers.delete(transfer);
  }
  return {statusCode: 200, byteCount: totalBytes};
}

/** The five health targets and the speed test's download. */
export const measurementResponder = {
  outcomes: Object.keys(LINKS),
  resolveHost,
  probeTcp,
  getCertificateChain,
  downloadBytes,
};
