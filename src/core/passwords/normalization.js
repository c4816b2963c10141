/** Folds full-width and accented letters to ASCII, the form in which the dictionaries hold words. */
export function foldCharacters(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .normalize('NFC');
}
