import { splitTokens, STREET_TYPES } from './tokens.js';

const MAX_NAME_WORDS = 6;
/** Towns with these names exist, but without a comma before it the word is part of the street. */
const STREET_WORDS = new Set([...STREET_TYPES, 'park', 'green', 'hill']);
/** In "12 rue de Paris", the town's name is part of the street. */
const TRAILING_PREPOSITION = /\s(?:de|du|des|del|de la|of|van|von)\s+$/i;
/** "10115", "D-10115" or "1012 LG". */
const POSTCODE = '(?:[a-z]{1,2}-)?(?:\\d{5}|\\d{4}(?: ?[a-z]{2})?)';
const POSTCODE_AFTER_STREET = new RegExp(`(?:, ?|\\d[a-z]? )${POSTCODE}$`, 'i');
/** This can also be a house number, as in "1200 Main". */
const POSTCODE_ALONE = new RegExp(`^${POSTCODE}$`, 'i');

/** One way to read the query: `street`, then the town's name, then `qualifiers` such as the region or country. */
export interface TownReading {
  street: string;
  /** True if `street` ends in the town's postcode, as in "Hauptstraße 5, 10115 Berlin". */
  endsInPostcode: boolean;
  townKey: string;
  /** How a town's key may continue after `townKey`: with further words, with any letters, or not at all. */
  continuation: 'words' | 'letters' | 'none';
  /** True if the town, apart from a postcode, is a whole comma-separated segment. */
  isWholeSegment: boolean;
  qualifiers: string[];
}

/** Removes every word with a digit, and the letters of a Dutch postcode. */
function listQualifiers(text: string): string[] {
  return splitTokens(text.replace(/\b\d{4} [a-z]{2}\b/i, '')).filter((token) => !/\d/.test(token));
}

function listSegmentQualifiers(followingText: string): string[] {
  return listQualifiers(followingText.split(',')[0] ?? '');
}

/** "New York NY" can mean New York City, but "New York" is not New City in the state of New York. */
function getContinuation(followingText: string): TownReading['continuation'] {
  if (splitTokens(followingText).length === 0) return 'letters';
  return listSegmentQualifiers(followingText).every((token) => token.length <= 2) ? 'words' : 'none';
}

export function listTownReadings(query: string): TownReading[] {
  const words = [...query.matchAll(/[^\s,]+/g)];
  return words.flatMap((firstWord, startIndex) => {
    const precedingText = query.slice(0, firstWord.index);
    const street = precedingText.replace(/[\s,]+$/, '').replaceAll(/\s+/g, ' ');
    const startsSegment = startIndex === 0 || /,[\s\d]*$/.test(precedingText) || POSTCODE_AFTER_STREET.test(street);
    const endsInPostcode = POSTCODE_AFTER_STREET.test(street) || POSTCODE_ALONE.test(street);
    if (startIndex > 0 && !endsInPostcode && !/\p{Letter}/u.test(street)) return [];
    if (TRAILING_PREPOSITION.test(precedingText)) return [];

    return words
      .slice(startIndex, startIndex + MAX_NAME_WORDS)
      .map((lastWord): TownReading => {
        const endIndex = lastWord.index + lastWord[0].length;
        const townKey = splitTokens(query.slice(firstWord.index, endIndex)).join(' ');
        const followingText = query.slice(endIndex);
        return {
          street,
          endsInPostcode,
          townKey,
          continuation: startsSegment && townKey.length > 1 ? getContinuation(followingText) : 'none',
          isWholeSegment: startsSegment && listSegmentQualifiers(followingText).length === 0,
          qualifiers: listQualifiers(followingText),
        };
      })
      .filter(({ townKey }) => townKey !== '' && (startsSegment || !STREET_WORDS.has(townKey)));
  });
}
