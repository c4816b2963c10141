export function formatBlockedCount(t, {blockedCount, domains}) {
  return t('diagnosis:adBlock.blockedCount', {
    blockedCount,
    domainCount: domains.length,
  });
}

export function formatAdBlockResult(t, result) {
  const domainLines = result.domains.map(
    ({domain, state}) => `${domain}: ${t(`diagnosis:adBlock.states.${state}`)}`,
  );
  return [formatBlockedCount(t, result), ...domainLines].join('\n');
}
