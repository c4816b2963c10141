const DIRECTIVE_NAME_PATTERN =
  /^((default|script|style|img|font|connect|media|object|frame|child|worker|manifest)-src|(script|style)-src-(elem|attr)|base-uri|sandbox|form-action|frame-ancestors|upgrade-insecure-requests|block-all-mixed-content|require-trusted-types-for|trusted-types)$/;
const NONCE_OR_HASH_PATTERN = /^'(nonce|sha256|sha384|sha512)-/;
const BROAD_SOURCE_PATTERN = /^(\*|data:|https?:(\/\/\*(:\*)?)?)$/;

function parsePolicy(policyText) {
  const sourcesByDirective = new Map();
  for (const directive of policyText.split(';')) {
    const [name, ...sources] = directive.trim().split(/\s+/);
    // A browser ignores an unknown directive and every repeat of a known one.
    if (DIRECTIVE_NAME_PATTERN.test(name) && !sourcesByDirective.has(name)) {
      sourcesByDirective.set(name, sources);
    }
  }
  return sourcesByDirective;
}

/** Returns a map from directive to sources for each policy in `value` that enforces something. */
export function parsePolicies(value) {
  return value
    .toLowerCase()
    .split(',')
    .map(parsePolicy)
    .filter(policy => policy.size > 0);
}

function isStrictSourceList(sources) {
  if (!sources || sources.includes("'unsafe-eval'")) {
    return false;
  }
  // 'strict-dynamic' cancels 'unsafe-inline' and every host or scheme source.
  if (sources.includes("'strict-dynamic'")) {
    return true;
  }
  const allowsInline =
    sources.includes("'unsafe-inline'") &&
    !sources.some(source => NONCE_OR_HASH_PATTERN.test(source));
  return (
    !allowsInline && !sources.some(source => BROAD_SOURCE_PATTERN.test(source))
  );
}

export function restrictsScripts(policy) {
  const sources = policy.get('script-src') ?? policy.get('default-src');
  // Each of these directives replaces `sources` for one kind of script.
  return [
    sources,
    policy.get('script-src-elem') ?? sources,
    policy.get('script-src-attr') ?? sources,
  ].every(isStrictSourceList);
}

export function restrictsFraming(policy) {
  const sources = policy.get('frame-ancestors');
  return Boolean(sources?.every(source => !BROAD_SOURCE_PATTERN.test(source)));
}
