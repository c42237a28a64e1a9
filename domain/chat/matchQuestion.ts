import type { HomeRecords, Intent, NamedFixtureKind, Scope } from './types';

/** The capture groups of a pattern, which name a room, a floor, a fixture or an appliance. */
type Captures = (string | undefined)[];

interface QuestionPattern {
  /** Regular expressions, each of which must match the whole normalised question. */
  phrasings: string[];
  /** Returns undefined when a capture names nothing, or more than one thing, in this home. */
  resolve: (captures: Captures, records: HomeRecords) => Intent | undefined;
}

const HOME_NAME = /^(?:whole |entire )?(?:home|house|flat|apartment|place|property)$|^(?:total|all|here)$/;
const FLOOR_ORDINALS = ['ground', 'first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth'];
const METER_SUPPLY = /^(gas|water|electric)(?:ity)? /;

const FIXTURE_NAMES: [NamedFixtureKind, RegExp][] = [
  [
    'waterMain',
    /^(?:water mains?|mains water|(?:main |water )?stop ?(?:cock|tap)|(?:main )?water shut ?off(?: valve)?)$/,
  ],
  ['fuseBox', /^(?:fuse ?(?:box|board)|consumer unit|(?:circuit )?breaker (?:box|panel)|electrical panel)$/],
  ['meter', /^(?:(?:gas|water|electric|electricity) )?meters?$/],
  ['boiler', /^boiler$/],
];

const WHAT_IS = '(?:whats|what is)';
const WHEN_IS = '(?:whens|when is)';
const TOTAL = '(?: in total| altogether| in all)?';
const IN_SCOPE = '(?: (?:in|on) (.+?)| (downstairs))?';

function listCountPhrasings(noun: string): string[] {
  return [
    `how many ${noun}(?: (?:do (?:i|we) have|have (?:i|we) got|(?:i|we) have|are there|there are|are))?${IN_SCOPE}${TOTAL}`,
    `how many ${noun} (?:does (.+) have|has (.+) got)${TOTAL}`,
    `(?:${WHAT_IS} the )?(?:total )?number of ${noun}${IN_SCOPE}`,
    `count (?:my|our|the) ${noun}${IN_SCOPE}`,
  ];
}

/** Drops letter case, apostrophes and punctuation. Symbols and non-Latin letters stay, so that they prevent a match. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/[\s?!.,;:"“”-]+/g, ' ')
    .trim();
}

function removeDeterminer(name: string): string {
  return name.replace(/^(?:the|my|our|this) /, '');
}

function findByName<T extends { name: string }>(items: readonly T[], name: string | undefined): T | undefined {
  const matches = items.filter((item) => removeDeterminer(normalizeText(item.name)) === name);
  return matches.length === 1 ? matches[0] : undefined;
}

function resolveScope([name]: Captures, { rooms }: HomeRecords): Scope | undefined {
  if (name === undefined) return { kind: 'home' };
  const room = findByName(rooms, name);
  if (room) return { kind: 'room', room };
  if (HOME_NAME.test(name)) return { kind: 'home' };
  const floor = name === 'downstairs' ? 0 : FLOOR_ORDINALS.findIndex((ordinal) => name === `${ordinal} floor`);
  return rooms.some((candidate) => candidate.floor === floor) ? { kind: 'floor', floor } : undefined;
}

function withScope(createIntent: (scope: Scope) => Intent | undefined): QuestionPattern['resolve'] {
  return (captures, records) => {
    const scope = resolveScope(captures, records);
    return scope && createIntent(scope);
  };
}

function resolveLocation([name = '']: Captures, records: HomeRecords): Intent | undefined {
  const [fixtureKind] = FIXTURE_NAMES.find(([, pattern]) => pattern.test(name)) ?? [];
  if (!fixtureKind) {
    const room = findByName(records.rooms, name);
    return room && { kind: 'locateRoom', room };
  }
  const fixtures = records.fixtures.filter(({ kind }) => kind === fixtureKind);
  const supply = fixtureKind === 'meter' ? METER_SUPPLY.exec(name)?.[1] : undefined;
  if (!supply || fixtures.length === 0) return { kind: 'locateFixture', fixtureKind, fixtures };
  // Only the start of its note says which supply a meter measures.
  const supplyMeters = fixtures.filter(({ note }) => normalizeText(note).startsWith(supply));
  return supplyMeters.length > 0 ? { kind: 'locateFixture', fixtureKind, fixtures: supplyMeters } : undefined;
}

const PATTERNS: QuestionPattern[] = [
  {
    phrasings: listCountPhrasings('windows'),
    resolve: withScope((scope) => ({ kind: 'countOpenings', opening: 'window', scope })),
  },
  {
    phrasings: listCountPhrasings('doors'),
    resolve: withScope((scope) => ({ kind: 'countOpenings', opening: 'door', scope })),
  },
  {
    phrasings: listCountPhrasings('rooms'),
    resolve: withScope((scope) => (scope.kind === 'room' ? undefined : { kind: 'countRooms', scope })),
  },
  {
    phrasings: [
      `how (?:big|large) is (.+?)${TOTAL}`,
      `(?:${WHAT_IS} )?(?:the |my |our )?(?:total )?(?:floor )?(?:area|size) of (.+)`,
      `(?:${WHAT_IS} )?(?:the |my |our )?(?:total area|(?:total )?floor area)`,
      'how many (?:square met(?:re|er)s|sqm|m2|m²) (?:is (.+)|do (?:i|we) have)',
    ],
    resolve: withScope((scope) => ({ kind: 'area', scope })),
  },
  {
    phrasings: [
      `(?:${WHAT_IS}|which is) (?:the|my|our) (?:biggest|largest) room`,
      'which room is (?:the )?(?:biggest|largest)',
    ],
    resolve: () => ({ kind: 'largestRoom' }),
  },
  {
    phrasings: [
      '(?:wheres|where is|where are) (.+?)(?: located)?',
      'where (?:can|do) (?:i|we) find (.+)',
      'where (.+) (?:is|are)',
      '(?:which|what) room is (.+) in',
      '(?:find|locate|show me) (.+)',
    ],
    resolve: resolveLocation,
  },
  {
    phrasings: ['where (?:can|do) (?:i|we) (?:turn|shut) (?:off the water|the water off)'],
    resolve: (_captures, records) => resolveLocation(['water main'], records),
  },
  {
    phrasings: [
      'is (.+?) (?:still )?(?:under|in) (?:warranty|guarantee)',
      'when does the (?:warranty|guarantee) (?:on|for) (.+) (?:end|expire|run out)',
      'when does (.+) (?:warranty|guarantee) (?:end|expire|run out)',
    ],
    resolve: ([name], { appliances }) => {
      const appliance = findByName(appliances, name);
      return appliance && { kind: 'warranty', appliance };
    },
  },
  {
    phrasings: [`(?:${WHEN_IS} )?(?:the |my |our )?(?:next )?bin (?:day|collection)`, 'when do the bins go out'],
    resolve: () => ({ kind: 'nextBinDay' }),
  },
  {
    phrasings: [`${WHAT_IS} (?:coming up|due next)`, `${WHAT_IS} (?:my|our|the) next reminder`],
    resolve: () => ({ kind: 'upcoming' }),
  },
];

/** Returns undefined for any question that the table does not match in full; the language model answers those. */
export function matchQuestion(question: string, records: HomeRecords): Intent | undefined {
  const text = normalizeText(question)
    .replace(/^(?:(?:hi|hey|hello|please) )*(?:(?:(?:can|could) you )?(?:please )?tell me |do you know )?/, '')
    .replace(/ (?:please|thanks|thank you)$/, '');

  for (const { phrasings, resolve } of PATTERNS) {
    for (const phrasing of phrasings) {
      const match: Captures | null = new RegExp(`^(?:${phrasing})$`).exec(text);
      const captures = match?.slice(1).flatMap((capture) => (capture ? [removeDeterminer(capture)] : []));
      const intent = captures && resolve(captures, records);
      if (intent) return intent;
    }
  }
  return undefined;
}
