// WHOIS has no standard layout. This reads the common ones as one list of fields.
import {readLeadingHost} from './fieldValues';

const MAX_LINE_LENGTH = 300;
const COMMENT_PATTERN = /^(%|#|>>>|\[ )/;
const FIELD_PATTERNS = [
  // .jp: `p. [Name Server]   ns1.example.jp`
  /^(?:[a-z]\. )?\[([^\]]+)\](.*)$/,
  // .tw: `Record expires on 2030-01-31 00:00:00 (UTC+8)`
  /^(Record [a-z ]+ on) (.*)$/,
  /^([^:]+):(?!\/\/)\.*(.*)$/,
];
// Section headings that some registries print without a colon.
const HEADING_PATTERN = /^(registrar|registrant|holder|name ?servers)$/i;

function normalizeLabel(label) {
  return label.toLowerCase().replace(/\(.*?\)|[^a-z]/g, '');
}

/** Returns `{label, value}`. A heading has no `value`, and a list item has no `label`. */
function splitLine(line) {
  if (HEADING_PATTERN.test(line)) {
    return {label: normalizeLabel(line), value: ''};
  }
  // A name server's IPv6 address has colons, but its line has no label.
  const pattern = readLeadingHost(line)
    ? undefined
    : FIELD_PATTERNS.find(candidate => candidate.test(line));
  const [, label = '', value = line] = pattern?.exec(line) ?? [];
  return {label: normalizeLabel(label), value: value.trim()};
}

function readFields(reply) {
  const lines = reply
    .split('\n')
    .map(line => line.trim())
    .filter(
      line => line.length <= MAX_LINE_LENGTH && !COMMENT_PATTERN.test(line),
    );
  const fields = [];
  let section = '';
  let isAfterHeading = false;
  for (const line of lines) {
    const {label, value} = splitLine(line);
    if (value) {
      fields.push({label, qualifiedLabel: section + label, value});
    } else if (label || !isAfterHeading) {
      // A heading starts a section; a blank line ends it, unless it follows the heading.
      section = label;
    }
    isAfterHeading = label !== '' && value === '';
  }
  return fields;
}

/**
 * Returns `getValues(labels)`, which lists the values of `labels` in that order.
 * Case, spaces and punctuation are ignored, and `Registrar Name` also matches a
 * `Name` field in a `Registrar` section.
 */
export function createFieldReader(reply) {
  const fields = readFields(reply);
  return labels =>
    labels
      .map(normalizeLabel)
      .flatMap(label =>
        fields.filter(
          field => field.label === label || field.qualifiedLabel === label,
        ),
      )
      .map(field => field.value);
}
