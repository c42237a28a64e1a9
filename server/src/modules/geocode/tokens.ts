/** Letters that Unicode decomposition leaves whole. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

const SYNONYM_GROUPS = [
  ['road', 'rd'],
  ['street', 'st'],
  ['saint', 'st'],
  ['avenue', 'ave', 'av'],
  ['lane', 'ln'],
  ['drive', 'dr'],
  ['boulevard', 'blvd', 'bd'],
  ['court', 'ct'],
  ['place', 'pl'],
  ['square', 'sq'],
  ['north', 'n'],
  ['east', 'e'],
  ['south', 's'],
  ['west', 'w'],
];

/** Lower-case, unaccented runs of letters and digits. */
export function splitTokens(text: string): string[] {
  const normalized = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{Mark}'’]/gu, '')
    .replaceAll(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return normalized.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** `token` and its other spellings: "rd" for "road", "hauptstr" for "hauptstrasse", and the reverse. */
export function listSpellings(token: string): string[] {
  const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(token)).flat();
  return [token, ...synonyms, token.replace(/(strasse|straat)$/, 'str'), token.replace(/str$/, 'strasse')];
}
