/** Letters that Unicode decomposition leaves whole. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

const STREET_TYPE_GROUPS = [
  ['road', 'rd'],
  ['street', 'st'],
  ['avenue', 'ave', 'av'],
  ['lane', 'ln'],
  ['drive', 'dr'],
  ['boulevard', 'blvd', 'bd'],
  ['court', 'ct'],
  ['place', 'pl'],
  ['square', 'sq'],
  ['close', 'cl'],
  ['crescent', 'cres'],
  ['gardens', 'gdns'],
  ['grove', 'gr'],
  ['terrace', 'terr', 'ter', 'tce'],
  ['circle', 'cir'],
  ['highway', 'hwy'],
  ['parkway', 'pkwy'],
  ['platz', 'pl'],
  ['rue', 'r'],
  ['chemin', 'ch'],
  ['calle', 'c', 'cl'],
  ['avenida', 'avda', 'av'],
  ['plaza', 'pza', 'pl'],
];

export const STREET_TYPES = STREET_TYPE_GROUPS.flat();

/** The abbreviations that occur in the names of towns too. */
const NAME_GROUPS = [
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
];

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

const SYNONYM_GROUPS = [
  ...STREET_TYPE_GROUPS,
  ...NAME_GROUPS,
  ['north', 'n'],
  ['east', 'e'],
  ['south', 's'],
  ['west', 'w'],
  ['northeast', 'ne'],
  ['northwest', 'nw'],
  ['southeast', 'se'],
  ['southwest', 'sw'],
];

/** Lower-case, unaccented runs of letters and digits. */
export function splitTokens(text: string): string[] {
  const normalized = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\p{Mark}'’]/gu, '')
    .replaceAll(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return normalized.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** "München" becomes "muenchen". */
export function replaceWithDigraphs(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replaceAll(/[äöüåø]/g, (letter) => DIGRAPHS[letter] ?? letter);
}

function listSynonyms(groups: string[][], token: string): string[] {
  return [token, ...groups.filter((group) => group.includes(token)).flat()];
}

/** "5th" and "fifth" become "5". Returns any other token unchanged. */
export function toCardinal(token: string): string {
  return ORDINALS.includes(token) ? String(ORDINALS.indexOf(token) + 1) : token.replace(/(?<=^\d+)(st|nd|rd|th)$/, '');
}

/** `token` and its other spellings: "rd" for "road", "hauptstr" for "hauptstrasse", and the reverse. */
export function listSpellings(token: string): string[] {
  return [
    ...listSynonyms(SYNONYM_GROUPS, token),
    toCardinal(token),
    token.replace(/(strasse|straat)$/, 'str'),
    token.replace(/str$/, 'strasse'),
    token.replace(/str$/, 'straat'),
  ];
}

/** The search keys of a town's name: as it is written, with digraphs, and with "St" for "Saint" or the reverse. */
export function listNameKeys(name: string): string[] {
  const keys = [name, replaceWithDigraphs(name)]
    .map(splitTokens)
    .flatMap((tokens) =>
      tokens.flatMap((token, index) =>
        listSynonyms(NAME_GROUPS, token).map((synonym) => tokens.with(index, synonym).join(' ')),
      ),
    );
  return [...new Set(keys)];
}

/** Concatenates each token with the next: ["ls6", "2ab"] gives ["ls62ab"]. */
export function joinAdjacentTokens(tokens: string[]): string[] {
  return tokens.slice(1).map((token, index) => `${tokens[index]}${token}`);
}

/** "12 A" and "12a" have the same key; "1-2" and "12" do not. */
export function getHouseNumberKey(number: string): string {
  return splitTokens(number)
    .join('-')
    .replaceAll(/(?<!\d)-|-(?!\d)/g, '');
}
