// A report is a lookup's result in the user's language. The result view draws it and
// `formatReport` writes it as text, so the two always agree. Its shared fields are:
//   verdict   {tone, title, message}
//   findings  further verdicts
//   subject   the name or address that was checked, with an optional `subjectNote`
//   score     0 to 100
//   period    {tone, title, fraction, rows}
//   checks    [{id, tone, title, subtitle, status, note, value}]
//   fixes     [{id, title, message, example}]
//   sections  [{title, rows}], where a row holds `DetailRow` props

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

function formatRow({label, value, note}) {
  const text = joinLines([value, note]);
  return `${label}:${text.includes('\n') ? '\n' : ' '}${text}`;
}

export function formatReport({
  verdict,
  subject,
  subjectNote,
  score,
  findings = [],
  period,
  checks = [],
  fixes = [],
  sections = [],
}) {
  const paragraphs = [
    [
      subject,
      subjectNote,
      score !== undefined && `${score}/100`,
      verdict.title,
      verdict.message,
    ],
    ...findings.map(({title, message}) => [title, message]),
    period ? [period.title, ...period.rows.map(formatRow)] : [],
    ...checks.map(({title, status, subtitle, value, note}) => [
      `${title}: ${status}`,
      subtitle,
      value,
      note,
    ]),
    ...fixes.map(({title, message, example}) => [
      `${title}: ${message}`,
      example,
    ]),
    ...sections.map(({rows}) => rows.map(formatRow)),
  ];
  return paragraphs.map(joinLines).filter(Boolean).join('\n\n');
}
