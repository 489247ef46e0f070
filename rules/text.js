// Letters that people type as their plain twin, but that Unicode does not decompose.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Length in Unicode code points, which is how every limit is counted. */
export const countCharacters = (text) => Array.from(text).length;

/** The form in which text is searched and sorted: no case, accents or stray spaces. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** "1 task", "3 tasks". */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
