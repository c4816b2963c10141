/** Returns a row that shows `missingNote` instead of being omitted when it has no `value`. */
export function createRequiredRow(label, value, missingNote) {
  return {label, value, note: value ? null : missingNote};
}

/** Drops the rows that have no value or note, and then the sections that have no rows. */
export function omitEmptyRows(sections) {
  return sections
    .map(section => ({
      ...section,
      rows: section.rows.filter(row => row.value || row.note),
    }))
    .filter(section => section.rows.length > 0);
}
