import {DNS_PORT} from '../../../core/dns/udpClient';
import {joinDetails} from '../../../core/joinDetails';
import {formatMilliseconds} from '../formatMilliseconds';

/** Returns the `name`, `endpoint` and `outcome` texts of a ranked resolver, and its `lossNote`. */
export function describeResolver(t, resolver) {
  const {kind, address, port, status, medianMs, answeredCount, sentCount} =
    resolver;
  const failure =
    status === 'refused'
      ? t('diagnosis:dnsCompare.refused')
      : t('diagnosis:noAnswer');
  return {
    name:
      kind === 'public'
        ? resolver.name
        : t(`diagnosis:dnsCompare.kinds.${kind}`),
    endpoint: port === DNS_PORT ? address : `${address}:${port}`,
    outcome: medianMs === null ? failure : formatMilliseconds(t, medianMs),
    lossNote:
      answeredCount < sentCount
        ? t('diagnosis:dnsCompare.answered', {answeredCount, sentCount})
        : null,
  };
}

export function describeAdvice(t, {advice, gainMs = 0, ranking}) {
  const {name, outcome} = describeResolver(t, ranking[0]);
  const values = {name, time: outcome, gain: formatMilliseconds(t, gainMs)};
  return {
    title: t(`diagnosis:dnsCompare.verdicts.${advice}.title`, values),
    message: t(`diagnosis:dnsCompare.verdicts.${advice}.message`, values),
  };
}

export function formatComparison(t, comparison) {
  const resolverLines = comparison.ranking.map(resolver => {
    const {name, endpoint, outcome, lossNote} = describeResolver(t, resolver);
    return joinDetails([`${name} (${endpoint}): ${outcome}`, lossNote]);
  });
  return [describeAdvice(t, comparison).title, ...resolverLines].join('\n');
}
