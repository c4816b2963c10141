function formatRow(cells) {
  return `| ${cells.join(' | ')} |`;
}

/** Prints a Markdown table. Each of `rows` is an object keyed by column heading. */
function printTable(title, rows) {
  const headings = Object.keys(rows[0]);
  const lines = [
    headings,
    headings.map(() => '---'),
    ...rows.map(row => headings.map(heading => row[heading])),
  ].map(formatRow);
  console.log(`\n### ${title}\n\n${lines.join('\n')}`);
}

/** Prints each of `targets`, a `{target, measured, isMet}`, as met or missed. */
function printTargets(title, targets) {
  printTable(
    title,
    targets.map(({target, measured, isMet}) => ({
      Target: target,
      Measured: measured,
      Result: isMet ? 'met' : '**missed**',
    })),
  );
}

module.exports = {printTable, printTargets};
